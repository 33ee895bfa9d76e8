import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import { createStore } from "zustand/vanilla";
import { read } from "../db/connection";

/** The result of `readOverview`, or null before the first one. */
export const overviewStore = createStore(() => null);

const watchers = new Set();

const evaluate = async (db, watcher) => {
  const result = await watcher.query(db).then(
    (data) => ({ data }),
    (error) => ({ error }),
  );
  return () => watchers.has(watcher) && watcher.onResult(result);
};

/** Calls `onResult({ data })` or `onResult({ error })` now and after every change, until stopped. */
export const watch = (query, onResult) => {
  const watcher = { query, onResult };
  watchers.add(watcher);
  read((db) => evaluate(db, watcher)).then(
    (deliver) => deliver(),
    (error) => onResult({ error }),
  );
  return () => watchers.delete(watcher);
};

/** Reads the queries that are on screen, and gives a function that delivers them all in one tick. */
export const readWatched = async (db) => {
  const deliveries = await Promise.all(
    Array.from(watchers, (watcher) => evaluate(db, watcher)),
  );
  return () => deliveries.forEach((deliver) => deliver());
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
