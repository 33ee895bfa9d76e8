import { coalesce } from "../../utils/coalesce";
import { currentContext } from "./context";
import { inTurn } from "../db/connection";
import { flagStore, setFlags } from "../device/flags";
import { overviewStore, readWatched, showOverview } from "./live";
import { syncNotifications } from "../notifier/syncNotifications";
import { sweepPhotos } from "../photos";
import report from "../device/report";
import { readOverview } from "../queries/overview";
import { overdueWrites } from "./settle";
import { syncWidget } from "../widget";

// Each takes the overview and is idempotent, so one that fails is made good by the next sync.
const EFFECTS = [syncNotifications, syncWidget, sweepPhotos];

const runners = EFFECTS.map((effect) =>
  coalesce(() => effect(overviewStore.getState()).catch(report)),
);

const catchUp = async (db) => {
  // Read in this task's turn: an earlier time would put a fresh decision in the future.
  const context = currentContext();
  const readAll = () =>
    Promise.all([readOverview(db, context), readWatched(db)]);
  const first = await readAll();
  const writes = overdueWrites(first[0], context.now);
  // Each stands alone. With a full disk, the user can still read what they have.
  for (const write of writes) await db.runAsync(...write).catch(report);
  return writes.length > 0 ? readAll() : first;
};

/** Delivers all that is on screen in one tick, so that it paints together. */
export const syncScreens = async () => {
  const [overview, deliver] = await inTurn(catchUp);
  showOverview(overview);
  deliver();
  const { onboarded } = overviewStore.getState().settings;
  if (onboarded !== flagStore.getState().onboarded) setFlags({ onboarded });
};

export const syncEffects = () => Promise.all(runners.map((run) => run()));

/** Brings the screens, the notifications and the rest into line with the database. Never rejects. */
export const sync = () => syncScreens().then(syncEffects).catch(report);
