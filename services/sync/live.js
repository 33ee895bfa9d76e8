import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import { createStore } from "zustand/vanilla";
import { read } from "../db/connection";

/** The result of `readOverview`, or null before the first one. */
export const overviewStore = createStore(() => null);

const watchers = new Set();

const evaluate = async (db, watcher) => {
  watcher.isRead = true;
  const result = await watcher.query(db).then(
    (data) => ({ data }),
    (error) => ({ error }),
  );
  return () => watchers.has(watcher) && watcher.onResult(result);
};

/** Reads the queries that are on screen, and gives a function that delivers them all in one tick. */
export const readWatched = async (db, some = watchers) => {
  const deliveries = await Promise.all(
    Array.from(some, (watcher) => evaluate(db, watcher)),
  );
  return () => deliveries.forEach((deliver) => deliver());
};

/**
 * Calls `onResult({ data })` or `onResult({ error })` now and after every change, until stopped.
 * Queries that start together are painted together, but none waits for one that `isSlow`.
 */
export const watch = (query, onResult, isSlow) => {
  const watcher = { query, onResult, isSlow };
  watchers.add(watcher);
  const isDue = (other) =>
    !other.isRead && (other === watcher || !other.isSlow);
  read((db) => readWatched(db, Array.from(watchers).filter(isDue))).then(
    (deliver) => deliver(),
    (error) => onResult({ error }),
  );
  return () => watchers.delete(watcher);
};

/** Unchanged parts keep their identity, so their components don't render again. */
export const showOverview = (overview) => {
  const before = overviewStore.getState();
  overviewStore.setState(
    mapValues(overview, (value, key) =>
      isEqual(value, before?.[key]) ? before[key] : value,
    ),
  );
};
