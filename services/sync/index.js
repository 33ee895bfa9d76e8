import { coalesce } from "../../utils/coalesce";
import { currentContext } from "./context";
import { transact } from "../db/connection";
import { flagStore, setFlags } from "../device/flags";
import { overviewStore, publish } from "./live";
import { syncNotifications } from "../notifier/syncNotifications";
import { sweepPhotos } from "../photos";
import report from "../device/report";
import { settle } from "./settle";
import { syncWidget } from "../widget";

// Each takes the overview and is idempotent, so one that fails is made good by the next sync.
const EFFECTS = [syncNotifications, syncWidget, sweepPhotos];

const runners = EFFECTS.map((effect) =>
  coalesce(() => effect(overviewStore.getState()).catch(report)),
);

export const syncScreens = async () => {
  const context = currentContext();
  // With a full disk, the user can still read what they have.
  await transact((db) => settle(db, context)).catch(report);
  await publish(context);
  const { onboarded } = overviewStore.getState().settings;
  if (onboarded !== flagStore.getState().onboarded) setFlags({ onboarded });
};

export const syncEffects = () => Promise.all(runners.map((run) => run()));

/** Brings the screens, the notifications and the rest into line with the database. Never rejects. */
export const sync = () => syncScreens().then(syncEffects).catch(report);
