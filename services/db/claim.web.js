import OpenError from "./OpenError";
import { completePool } from "./pool.web";

// Long enough for the page before a reload to let go.
const WAIT_MS = 1500;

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
      .catch(() => reject(new OpenError("otherTab")));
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
