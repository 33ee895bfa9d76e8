import isEqual from "lodash/isEqual";
import { useCallback, useState } from "react";
import { watch } from "../../services/sync/live";
import useWhileFocused from "./useWhileFocused";

/**
 * The result of `query(db, args)`, kept current while the screen is in front, and `first`
 * until it arrives. When `args` change, the last result stays until the next replaces it.
 */
const useQuery = (query, args = {}, { first, isSlow } = {}) => {
  const [result, setResult] = useState({ data: first });
  const key = JSON.stringify(args);

  useWhileFocused(
    useCallback(
      () =>
        watch(
          (db) => query(db, JSON.parse(key)),
          (next) => setResult((last) => (isEqual(last, next) ? last : next)),
          isSlow,
        ),
      [query, key, isSlow],
    ),
  );

  if (result.error) throw result.error;
  return result.data;
};

export default useQuery;
