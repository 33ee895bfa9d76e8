import { toIso } from "../../utils/dates";
import { withWait } from "../item";
import { ringsQuietly } from "../quietHours";

const decidedEffect = (item, { priceMinor, currency }) =>
  item.state === "skipped" &&
  (priceMinor !== item.priceMinor ||
    (priceMinor !== null && currency !== item.currency))
    ? { warning: "keptChanges" }
    : {};

/**
 * What saving `fields` over a new or stored `item` will do. `warning` names what the user may not
 * expect, and `due` is `{ dueAt, isQuiet }` when a wait will be running.
 */
export const saveEffect = (item, fields, { now, settings, hasRoom }) => {
  if (item.decidedAt) return decidedEffect(item, fields);
  const { cooldownMinutes } = fields;
  if (!cooldownMinutes) return { warning: "noWait" };
  if (!item.stashedAt && !hasRoom) return { warning: "draft" };

  const wasReady = item.state === "ready";
  if (wasReady && cooldownMinutes === item.cooldownMinutes) return {};
  const wait = withWait(item.stashedAt ?? toIso(now), cooldownMinutes, now);
  if (wait.state === "ready") return wasReady ? {} : { warning: "readyAtOnce" };
  return {
    ...(wasReady && { warning: "waitsAgain" }),
    due: {
      dueAt: wait.dueAt,
      isQuiet: settings.notifyDue && ringsQuietly(wait, settings),
    },
  };
};
