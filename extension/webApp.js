import { toWebLink } from "../utils/links";
import { HAND_OVER_EVENT } from "../utils/shareLink";
import { browser, runInTab } from "./browser";

/** A typed address as the web app's origin, or null. A local server has no HTTPS. */
export const toAppAddress = (text) => {
  const link = toWebLink(
    text.trim().replace(/^(?=localhost\b|127\.)/, "http://"),
  );
  return link && new URL(link).origin;
};

// Firefox's match patterns can't hold a port.
const patternOf = (address) => `${address.replace(/:\d+$/, "")}/*`;

/**
 * Saves a new address and asks once for access to that site, which finds the app's open tab. Browsers
 * ask only straight from a click, and Firefox never from a worker. Without access, a new tab opens.
 */
export const adoptAddress = async (address, previous) => {
  const answered = browser.permissions
    .request({ origins: [patternOf(address)] })
    .catch(() => false);
  await browser.storage.local.set({ address });
  if (previous && patternOf(previous) !== patternOf(address)) {
    await browser.permissions.remove({ origins: [patternOf(previous)] });
  }
  await answered;
};

// Runs in the app's page, which cancels the event when it has taken the route.
const offerRoute = (name, detail) =>
  !window.dispatchEvent(new CustomEvent(name, { detail, cancelable: true }));

const show = async ({ id, windowId }, changes) => {
  await browser.tabs.update(id, { active: true, ...changes });
  await browser.windows.update(windowId, { focused: true });
};

/** Opens a route in the app's tab, since a second tab can't open its database. */
export const openInWebApp = async (address, route) => {
  // Only tabs that the extension has access to show their address.
  const tabs = (await browser.tabs.query({})).filter(({ url }) =>
    url?.startsWith(`${address}/`),
  );
  for (const tab of tabs) {
    const taken =
      !tab.discarded &&
      (await runInTab(tab.id, offerRoute, HAND_OVER_EVENT, route));
    if (taken) return show(tab);
  }
  const url = `${address}/${route}`;
  return tabs.length ? show(tabs[0], { url }) : browser.tabs.create({ url });
};
