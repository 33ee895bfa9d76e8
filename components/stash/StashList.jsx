import { useDeferredValue, useMemo } from "react";
import { monthName } from "../../services/wording/format";
import {
  readHistory,
  readReadyAndPrompts,
  readWaiting,
} from "../../services/queries/items";
import { monthOf } from "../../utils/dates";
import DeleteDialog from "../item/DeleteDialog";
import ItemRow from "../item/ItemRow";
import useNow from "../store/useNow";
import usePagedQuery from "../store/usePagedQuery";
import Heading from "../ui/Heading";
import PagedList from "../shell/PagedList";
import RegretPrompt from "./RegretPrompt";
import useRowMenu from "./useRowMenu";

const QUERIES = {
  waiting: readWaiting,
  ready: readReadyAndPrompts,
  history: readHistory,
};

const withMonths = (items) =>
  items.flatMap((item, index) => {
    const month = monthOf(item.decidedOn);
    const isFirst =
      index === 0 || monthOf(items[index - 1].decidedOn) !== month;
    return isFirst ? [{ id: month, month }, item] : [item];
  });

/** The rows of one tab. `filters` go to its query. */
const StashList = ({ tab, filters, ...props }) => {
  const time = useDeferredValue(useNow());
  // Every sync moves the time on, and only countdowns need drawing again for that.
  const now = tab === "waiting" ? time : null;
  const {
    rows: items,
    loadMore,
    hasLoaded,
  } = usePagedQuery(QUERIES[tab], filters);
  const { openMenu, doomed, spare } = useRowMenu();
  const rows = useMemo(
    () => (items && tab === "history" ? withMonths(items) : items),
    [items, tab],
  );

  // At launch the list is laid out once, with its rows, so nothing in it shifts.
  if (!hasLoaded) return null;

  const kindOf = ({ month, state }) => {
    if (month) return "month";
    return tab === "ready" && state === "bought" ? "prompt" : "item";
  };

  const renderRow = ({ item }) => {
    const kind = kindOf(item);
    if (kind === "prompt") return <RegretPrompt item={item} />;
    if (kind === "month") {
      return (
        <Heading variant="small" weight="semibold" tone="muted">
          {monthName(item.month)}
        </Heading>
      );
    }
    return (
      <ItemRow
        item={item}
        now={now}
        screen={item.state === "ready" ? "Decide" : "ItemDetail"}
        onLongPress={openMenu}
      />
    );
  };

  return (
    <>
      <PagedList
        testID="stash-list"
        rows={rows}
        loadMore={loadMore}
        getItemType={kindOf}
        renderItem={renderRow}
        {...props}
      />
      {doomed && <DeleteDialog item={doomed} onDismiss={spare} />}
    </>
  );
};

export default StashList;
