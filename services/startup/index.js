import { AppState } from "react-native";
import { nextChangeAt } from "../../rules/nextChange";
import { MINUTE_MS } from "../../utils/dates";
import { checkIfSmall, startUpkeep } from "../backup/upkeep";
import { refreshEntitlement } from "../billing";
import {
  entitlementStore,
  loadCachedEntitlement,
} from "../billing/entitlement";
import { giveUp } from "../db/connection";
import { listSnapshots } from "../db/snapshots";
import clock from "../device/clock";
import { flagStore, loadFlags } from "../device/flags";
import { overviewStore } from "../sync/live";
import { forgetArmed } from "../notifier/syncNotifications";
import { sync, syncEffects, syncScreens } from "../sync";

const isBlank = ({ settings, counts }) =>
  !settings.onboarded && counts.active + counts.decided === 0;

/** Reads what the first screen needs. Rejects when the database won't open. */
export const loadApp = async () => {
  await Promise.all([loadFlags(), loadCachedEntitlement()]);
  const { onboarded } = flagStore.getState();
  await syncScreens();
  // A file that is emptied or gone opens like a new one, so other signs must tell them apart.
  if (!isBlank(overviewStore.getState())) return;
  if (onboarded || (await listSnapshots()).length > 0) giveUp();
};

/** Syncs when time next changes something. Until then it only looks at the clock. */
const watchTheTime = () => {
  let timer;
  const waitUntil = (instant) => {
    clearTimeout(timer);
    const left = instant - clock.now();
    // Timers stand still while a device sleeps and ignore a changed clock, so each is short.
    // A change that is overdue (its write failed) is tried again after a pause.
    const pause = left > 0 ? Math.min(left, MINUTE_MS) : 1000;
    timer = setTimeout(
      () => (clock.now() >= instant ? sync() : waitUntil(instant)),
      pause,
    );
  };
  const plan = (overview) =>
    waitUntil(
      nextChangeAt(
        overview,
        entitlementStore.getState().entitlement,
        clock.now(),
      ),
    );

  plan(overviewStore.getState());
  const unsubscribe = overviewStore.subscribe(plan);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

/** Keeps a loaded app up to date until the returned function is called. */
export const runApp = () => {
  forgetArmed();
  syncEffects().then(checkIfSmall);
  refreshEntitlement();

  const foregrounding = AppState.addEventListener("change", (state) => {
    // Reminders get their badge numbers as the app leaves.
    if (state === "background") syncEffects();
    if (state !== "active") return;
    sync();
    refreshEntitlement();
  });
  const stops = [
    watchTheTime(),
    startUpkeep(),
    entitlementStore.subscribe(sync),
    () => foregrounding.remove(),
  ];
  return () => stops.forEach((stop) => stop());
};
