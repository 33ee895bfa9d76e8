import { read } from "../db/connection";
import { watch } from "./live";

const PAGE_SIZE = 30;

/** Loads a list a page at a time. After a change it reads the loaded rows again, and no more. */
export const createPager = (query, args, onResult) => {
  let rows = [];
  let isComplete = true;
  let isRunning = false;
  let isLoading = false;

  const readFrom = async (db, offset, limit) => {
    const page = await query(db, { ...args, offset, limit });
    isComplete = page.length < limit;
    rows = [...rows.slice(0, offset), ...page];
    return rows;
  };

  return {
    start: () => {
      isRunning = true;
      const stop = watch(
        (db) => readFrom(db, 0, Math.max(PAGE_SIZE, rows.length + 1)),
        onResult,
      );
      return () => {
        isRunning = false;
        stop();
      };
    },
    loadMore: async () => {
      if (isComplete || isLoading) return;
      isLoading = true;
      const result = await read((db) =>
        readFrom(db, rows.length, PAGE_SIZE),
      ).then(
        (data) => ({ data }),
        (error) => ({ error }),
      );
      isLoading = false;
      if (isRunning) onResult(result);
    },
  };
};
