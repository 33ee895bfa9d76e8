import { AppState } from "react-native";
import { checkDatabase, inSteps, inTurn } from "../db/connection";
import { pruneSnapshots, takeSnapshot } from "../db/snapshots";
import { flagStore, setFlags } from "../device/flags";
import report from "../device/report";
import { discardOffersBefore } from "../export/files";
import { loosenUnusedPhotos } from "../photos/unused";
import { sync, syncEffects } from "../sync";
import { overviewStore } from "../sync/live";

// A megabyte, which takes a few milliseconds to check.
const SMALL_FILE_PAGES = 256;
const DELAY_MS = 2000;

/** Looks for damage, and shows the repaired data. Gives whether there was any. Never rejects. */
export const lookForDamage = (maxPages) =>
  checkDatabase(maxPages).then(
    (wasRepaired) => wasRepaired && sync().then(() => true),
    (error) => {
      report(error);
      return error.reason === "damaged";
    },
  );

export const checkIfSmall = () => lookForDamage(SMALL_FILE_PAGES);

/** The work of a new day. A snapshot that equals the last is not kept. */
export const keepUp = async () => {
  discardOffersBefore(overviewStore.getState().today);
  await checkIfSmall();
  try {
    await inSteps((step) => takeSnapshot("daily", step));
  } finally {
    await inTurn((db) => pruneSnapshots().then(() => loosenUnusedPhotos(db)));
  }
  await syncEffects();
};

/** Does `keepUp` a moment into each new day's use, until the returned function is called. */
export const startUpkeep = () => {
  let timer;
  let owesCheck = false;

  const plan = ({ today }, before) => {
    if (today === before?.today) return;
    clearTimeout(timer);
    const { checkedOn } = flagStore.getState();
    const done = () => setFlags({ checkedOn: today });
    if (!before && !checkedOn) done();
    else if (checkedOn !== today) {
      owesCheck = true;
      timer = setTimeout(() => keepUp().then(done, report), DELAY_MS);
    }
  };
  plan(overviewStore.getState());
  const unsubscribe = overviewStore.subscribe(plan);

  // A large file is checked in one long statement, so that waits until no tap can.
  const leaving = AppState.addEventListener("change", (state) => {
    if (state !== "background" || !owesCheck) return;
    owesCheck = false;
    lookForDamage();
  });
  return () => {
    unsubscribe();
    leaving.remove();
    clearTimeout(timer);
  };
};
