import { nextWeeklyAt, targetOf, WEEKLY_ID } from "../../rules/reminders";
import { toIso } from "../../utils/dates";
import clock from "../device/clock";

/** The Notifier as a list in memory. Tests read it and fire it by hand, and the web version builds on it. */
export const createLocalNotifier = () => {
  const scheduled = new Map();
  const shown = new Map();
  let listener = null;
  let unheard = null;

  const notifier = {
    status: "granted",
    badge: 0,
    places: 450,
    hasBadges: true,

    permission: async () => notifier.status,
    requestPermission: async () => notifier.status,
    openSettings: null,

    schedule: async (id, dueAt, content) => {
      scheduled.set(id, { ...content, id, dueAt });
    },
    scheduleWeekly: (content) =>
      notifier.schedule(WEEKLY_ID, toIso(nextWeeklyAt(clock.now())), content),
    cancel: async (id) => {
      scheduled.delete(id);
    },
    pending: async () => [...scheduled.values()],

    delivered: async () => [...shown.values()],
    dismiss: async (id) => {
      shown.delete(id);
    },
    setBadge: async (count) => {
      notifier.badge = count;
    },

    onResponse: (next) => {
      listener = next;
      if (unheard) next(unheard);
      unheard = null;
      return () => {
        listener = null;
      };
    },

    /** Delivers the entries whose time has come, and returns them. */
    fireDue: () => {
      const due = [...scheduled.values()].filter(
        ({ dueAt }) => Date.parse(dueAt) <= clock.now(),
      );
      for (const entry of due) {
        scheduled.delete(entry.id);
        shown.set(entry.id, entry);
        if (entry.id === WEEKLY_ID) {
          notifier.scheduleWeekly(entry);
        }
      }
      return due;
    },

    /** Taps an entry, or one of its buttons. With the app closed, the tap waits for its launch. */
    press: (entry, action = null) => {
      shown.delete(entry.id);
      const response = {
        ...targetOf(entry),
        action,
        deliveredAt: Date.parse(entry.dueAt),
      };
      if (listener) listener(response);
      else unheard = response;
    },
  };
  return notifier;
};
