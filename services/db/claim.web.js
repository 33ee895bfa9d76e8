import OpenError from "./OpenError";

// Long enough for the page before a reload to let go.
const WAIT_MS = 1500;

/** Browser storage serves one tab, so the first holds a lock for as long as it is open. */
export const claimDatabase = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(
        "cooldown-database",
        { signal: AbortSignal.timeout(WAIT_MS) },
        () => {
          resolve();
          return new Promise(() => {});
        },
      )
      .catch(() => reject(new OpenError("otherTab")));
  });
