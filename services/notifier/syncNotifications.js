import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import {
  isCatchUp,
  isOnItsWay,
  planNotifications,
  stillHolds,
} from "../../rules/notificationPlan";
import { mayWeeklyBeLate, WEEKLY_ID } from "../../rules/reminders";
import { read } from "../db/connection";
import clock from "../device/clock";
import { flagStore, setFlags } from "../device/flags";
import { readItems } from "../queries/items";
import { readToRemind } from "../queries/reminders";
import Notifier from ".";
import { contentOf } from "./content";

/** `status` is "granted", "denied", "undetermined", "unavailable", or null until known. */
export const permissionStore = createStore(() => ({ status: null }));

// What this run of the app last handed to the system, by id. A force stop clears Android's alarms
// but not its list of them, so each launch sets them anew.
const armed = new Map();

export const forgetArmed = () => armed.clear();

// Each decision moves every badge number. They matter only with the app away, so they wait for that.
const signatureOf = ({ badge, items, ...entry }) => ({
  ...entry,
  items: items.map(({ state, ...item }) => item),
  ...(Notifier.hasBadges &&
    AppState.currentState === "background" && { badge }),
});

const arm = async (entry, pending, now) => {
  const last = armed.get(entry.id);
  if (pending && last && isEqual(signatureOf(last), signatureOf(entry))) return;
  if (entry.id !== WEEKLY_ID) {
    await Notifier.schedule(entry.id, entry.dueAt, contentOf(entry));
  } else if (pending && mayWeeklyBeLate(Date.parse(pending.dueAt), now)) {
    return;
  } else {
    await Notifier.scheduleWeekly(contentOf(entry));
  }
  armed.set(entry.id, entry);
};

const lastCatchUp = (now) =>
  Math.max(
    0,
    ...flagStore.getState().catchUpTimes.filter((time) => time <= now),
  );

const recordCatchUps = (plan, now) => {
  const coming = plan.filter(isCatchUp).map(({ dueAt }) => Date.parse(dueAt));
  const catchUpTimes = [lastCatchUp(now), ...coming].filter(Boolean);
  if (!isEqual(catchUpTimes, flagStore.getState().catchUpTimes))
    return setFlags({ catchUpTimes });
};

export const syncNotifications = async ({ settings, counts }) => {
  const status = await Notifier.permission();
  if (status !== permissionStore.getState().status)
    permissionStore.setState({ status });
  const places = status === "granted" ? Notifier.places : 0;

  const [pending, delivered] = await Promise.all([
    Notifier.pending(),
    Notifier.delivered(),
  ]);
  const now = clock.now();
  const passed = pending.filter(({ dueAt }) => Date.parse(dueAt) <= now);
  const [items, named] = await read((db) =>
    Promise.all([
      readToRemind(db, { now, limit: places }),
      readItems(db, {
        ids: [...passed, ...delivered].flatMap(({ itemIds }) => itemIds),
      }),
    ]),
  );
  const itemsById = keyBy([...items, ...named], "id");

  const late = pending.filter(
    (entry) =>
      places > 0 &&
      settings.notifyDue &&
      entry.id !== WEEKLY_ID &&
      isOnItsWay(entry, itemsById, now),
  );
  const plan = planNotifications({
    items,
    settings,
    now,
    readyCount: counts.ready,
    caughtUpAt: lastCatchUp(now),
    places: Math.max(0, places - late.length),
  });

  const wanted = keyBy([...late, ...plan], "id");
  for (const { id } of pending.filter((entry) => !wanted[entry.id])) {
    await Notifier.cancel(id);
    armed.delete(id);
  }
  for (const entry of delivered) {
    if (!stillHolds(entry, itemsById)) await Notifier.dismiss(entry.id);
  }
  const pendingById = keyBy(pending, "id");
  for (const entry of plan) await arm(entry, pendingById[entry.id], now);
  await recordCatchUps(plan, now);
  await Notifier.setBadge(counts.ready);
};
