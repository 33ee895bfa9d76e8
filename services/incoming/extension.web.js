import { HAND_OVER_EVENT } from "../../utils/shareLink";

/** Calls `open` with each share route that the extension, or a second tab of the app, sends to this one. Gives a function to stop. */
export const onExtensionShare = (open) => {
  const take = (event) => {
    const route = event.detail ?? event.data;
    if (!/^share\?/.test(route)) return;
    event.preventDefault();
    open(`/${route}`);
  };
  const otherTabs = new BroadcastChannel(HAND_OVER_EVENT);
  otherTabs.onmessage = take;
  window.addEventListener(HAND_OVER_EVENT, take);
  return () => {
    otherTabs.close();
    window.removeEventListener(HAND_OVER_EVENT, take);
  };
};
