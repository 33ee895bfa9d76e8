import { HAND_OVER_EVENT } from "../../utils/shareLink";
import OpenError from "./OpenError";
import { completePool } from "./pool.web";

// Long enough for the page before a reload to let go.
const WAIT_MS = 1500;

/** A share that lands in a second tab is passed to the one that has the data. Gives the kind of trouble to show. */
const turnAway = () => {
  const { pathname, search, hash } = window.location;
  if (!/^\/share\/?$/.test(pathname) || !search) return "otherTab";
  new BroadcastChannel(HAND_OVER_EVENT).postMessage(`share${search}${hash}`);
  return "sentToTab";
};

const takeLock = () =>
  new Promise((resolve, reject) => {
    const holdForever = () => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request(
        "cooldown-database",
        { signal: AbortSignal.timeout(WAIT_MS) },
        holdForever,
      )
      .catch(() => reject(new OpenError(turnAway())));
  });

let isClaimed = false;

/** Browser storage serves one tab, so the first holds a lock for as long as it is open. */
export const claimDatabase = async () => {
  if (isClaimed) return;
  if (!window.isSecureContext) throw new OpenError("insecure");
  await takeLock();
  isClaimed = true;
  // Otherwise a browser that is short of space may clear the only copy.
  navigator.storage.persist?.();
  await completePool();
};
