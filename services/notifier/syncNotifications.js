import keyBy from "lodash/keyBy";
import { createStore } from "zustand/vanilla";
import {
  MAX_DUE_REMINDERS,
  mayWeeklyBeLate,
  nextWeeklyAt,
  WEEKLY_ID,
} from "../../rules/reminders";
import { t } from "../../utils/i18n";
import clock from "../device/clock";
import { read } from "../db/connection";
import { priceLabel } from "../wording/format";
import { readItems, readWaiting } from "../queries/items";
import Notifier from ".";

/** `status` is "granted", "denied", "undetermined", "unavailable", or null until known. */
export const permissionStore = createStore(() => ({ status: null }));

// What this run of the app last handed to the system, by id.
const armed = new Map();

/** A force stop clears Android's alarms but not its list of them, so each launch sets them anew. */
export const forgetArmed = () => armed.clear();

const dueContent = (item, badge) => ({
  title: t("notifications.dueTitle"),
  body: t(
    item.priceMinor === null
      ? "notifications.dueBodyNoPrice"
      : "notifications.dueBody",
    {
      name: item.title,
      price: priceLabel(item),
    },
  ),
  badge,
});

const isItem = ({ id }) => id !== WEEKLY_ID;

const syncDue = async (isOn, readyCount, pending, delivered) => {
  const [soonest, named] = await read((db) =>
    Promise.all([
      readWaiting(db, { limit: isOn ? MAX_DUE_REMINDERS : 0 }),
      readItems(db, { ids: [...pending, ...delivered].map(({ id }) => id) }),
    ]),
  );
  const items = keyBy(named, "id");
  const isCurrent = ({ id, dueAt }) =>
    items[id]?.dueAt === dueAt && !items[id].decidedAt;

  // The app can see an item turn ready a moment before the system delivers its reminder.
  const late = pending.filter(
    (entry) => isOn && isCurrent(entry) && items[entry.id].state === "ready",
  );
  const wanted = soonest.slice(0, MAX_DUE_REMINDERS - late.length);
  const keep = keyBy([...late, ...wanted], "id");

  for (const { id } of pending.filter((entry) => !keep[entry.id])) {
    await Notifier.cancel(id);
    armed.delete(id);
  }
  for (const { id } of delivered.filter((entry) => !isCurrent(entry))) {
    await Notifier.dismiss(id);
  }
  for (const [index, item] of wanted.entries()) {
    // Each reminder carries the ready count that it brings, for when the app is closed.
    const content = dueContent(item, readyCount + index + 1);
    const signature = JSON.stringify([item.dueAt, content]);
    if (
      armed.get(item.id) === signature &&
      pending.some(({ id }) => id === item.id)
    )
      continue;
    await Notifier.schedule(item.id, item.dueAt, content);
    armed.set(item.id, signature);
  }
};

const syncWeekly = async (isOn, pending) => {
  if (!isOn) return pending && Notifier.cancel(WEEKLY_ID);
  // This instant moves with travel and with a changed clock, which Android's alarm does not.
  const now = clock.now();
  const at = nextWeeklyAt(now);
  if (pending && armed.get(WEEKLY_ID) === at) return;
  if (pending && mayWeeklyBeLate(Date.parse(pending.dueAt), now)) return;
  await Notifier.scheduleWeekly({
    title: t("notifications.weeklyTitle"),
    body: t("notifications.weeklyBody"),
  });
  armed.set(WEEKLY_ID, at);
};

export const syncNotifications = async ({ settings, counts }) => {
  const status = await Notifier.permission();
  if (status !== permissionStore.getState().status)
    permissionStore.setState({ status });
  const allowed = status === "granted";
  const [pending, delivered] = await Promise.all([
    Notifier.pending(),
    Notifier.delivered(),
  ]);

  await syncDue(
    allowed && settings.notifyDue,
    counts.ready,
    pending.filter(isItem),
    delivered.filter(isItem),
  );
  await syncWeekly(
    allowed && settings.notifyWeekly && settings.onboarded,
    pending.find(({ id }) => id === WEEKLY_ID),
  );
  await Notifier.setBadge(counts.ready);
};
