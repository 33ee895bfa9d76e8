import { browser } from "./browser";
import { takePhoto } from "./takePhoto";
import { adoptAddress, openInWebApp } from "./webApp";

// A permission prompt closes the popup, so the popup asks and this worker does the work.
const send = async ({ address, previous, route, tab, imageUrl }) => {
  if (address !== previous) await adoptAddress(address, previous);
  const photo = imageUrl && (await takePhoto(tab, imageUrl));
  // A fragment is never sent to the app's server, which would refuse so long an address.
  await openInWebApp(address, photo ? `${route}#${photo}` : route);
};

browser.runtime.onMessage.addListener((share, _sender, reply) => {
  send(share).then(
    () => reply(true),
    () => reply(false),
  );
  return true;
});
