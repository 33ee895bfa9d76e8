import { isRunningInExpoGo } from "expo";
import { MAX_DUE_TIMES } from "../../rules/widget";
import clock from "../device/clock";
import { read } from "../db/connection";
import { readReady, readWaiting } from "../queries/items";

// Expo Go lacks both widget libraries' native code, and they throw on import without it.
const bridge = () => (isRunningInExpoGo() ? null : require("./bridge"));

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

export const syncWidget = async (overview) =>
  bridge()?.show(await read((db) => readSnapshot(db, overview)), clock.now());

/** Calls `refresh` whenever the system asks for the widget to be drawn again. */
export const onWidgetRequest = (refresh) => bridge()?.onRequest(refresh);
