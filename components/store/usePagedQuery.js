import { useMemo, useState } from "react";
import { createPager } from "../../services/sync/pager";
import useWhileFocused from "./useWhileFocused";

/**
 * Like `useQuery`, for a query that takes `limit` and `offset`. Gives `{ rows, loadMore, hasLoaded }`.
 * Rows from earlier `args` stay until the new ones arrive, but never rows of another query.
 */
const usePagedQuery = (query, args = {}) => {
  const [result, setResult] = useState({});
  const key = JSON.stringify(args);
  const pager = useMemo(
    () =>
      createPager(query, JSON.parse(key), (next) =>
        setResult({ ...next, query }),
      ),
    [query, key],
  );
  useWhileFocused(pager.start);

  if (result.error) throw result.error;
  return {
    rows: result.query === query ? result.data : undefined,
    loadMore: pager.loadMore,
    hasLoaded: Boolean(result.query),
  };
};

export default usePagedQuery;
