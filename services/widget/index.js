import { isRunningInExpoGo } from "expo";
import isEqual from "lodash/isEqual";
import { isFresh, MAX_DUE_TIMES } from "../../rules/widget";
import { read } from "../db/connection";
import clock from "../device/clock";
import { readReady, readWaiting } from "../queries/items";
import { faceOf } from "./face";

// Expo Go lacks both widget libraries' native code, and they throw on import without it.
const bridge = () => (isRunningInExpoGo() ? null : require("./bridge"));

/** The last drawing's `input` and time, or null when the widget must be drawn again. */
let drawn = null;

const readSnapshot = async (db, { kept, counts }) => {
  const [ready] = await readReady(db, { limit: 1 });
  const waiting = await readWaiting(db, { limit: MAX_DUE_TIMES });
  return {
    kept,
    next: ready ?? waiting[0],
    readyCount: counts.ready,
    dueTimes: waiting.map(({ dueAt }) => Date.parse(dueAt)),
  };
};

/** Draws the widget if what it shows has changed, or its last drawing is half an hour old. */
export const syncWidget = async (overview) => {
  const widget = bridge();
  if (!widget) return;
  const snapshot = await read((db) => readSnapshot(db, overview));
  const at = clock.now();
  const input = [
    faceOf(snapshot, { at, countsDown: true }),
    snapshot.next?.id,
    snapshot.dueTimes,
  ];
  if (drawn && isFresh(drawn.at, at) && isEqual(drawn.input, input)) return;

  drawn = { input, at };
  try {
    await widget.show(snapshot, at);
  } catch (error) {
    drawn = null;
    throw error;
  }
};

/** Calls `refresh` whenever the system asks for the widget, which may be new or resized. */
export const onWidgetRequest = (refresh) =>
  bridge()?.onRequest(() => {
    drawn = null;
    return refresh();
  });
