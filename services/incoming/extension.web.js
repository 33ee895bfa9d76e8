import { HAND_OVER_EVENT } from "../../utils/shareLink";

/** Calls `open` with each share route that the extension sends to this tab. Gives a function to stop. */
export const onExtensionShare = (open) => {
  const take = (event) => {
    if (!/^share\?/.test(event.detail)) return;
    event.preventDefault();
    open(`/${event.detail}`);
  };
  window.addEventListener(HAND_OVER_EVENT, take);
  return () => window.removeEventListener(HAND_OVER_EVENT, take);
};
