import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { openingTab } from "../../rules/stashTab";
import { read } from "../../services/db/connection";
import clock from "../../services/device/clock";
import report from "../../services/device/report";
import { readLastAdded } from "../../services/queries/items";
import { overviewStore } from "../../services/sync/live";
import { MINUTE_MS } from "../../utils/dates";
import useOverview from "../store/useOverview";

// A quick look at another app keeps the user's place. After longer, Stash opens afresh.
const LONG_ABSENCE_MS = 10 * MINUTE_MS;

const itemCount = ({ counts }) => counts.active + counts.decided;

/** However an item was added, it leads Waiting, under no filter that would hide it. */
const followAdditions = (setView) =>
  overviewStore.subscribe((now, before) => {
    if (!now || !before) return;
    if (itemCount(now) === itemCount(before) + 1) {
      read(readLastAdded).then(
        (added) =>
          setView(({ listId }) => ({
            tab: "waiting",
            listId: listId === added?.listId ? listId : null,
            firstId: added?.id,
          })),
        report,
      );
    } else if (now.counts.waiting === 0 && before.counts.waiting > 0) {
      // The last wait has ended, and an empty Waiting would hide that.
      setView((view) =>
        view.tab === "waiting" ? { listId: view.listId } : view,
      );
    }
  });

const openAfreshOnReturn = (setView) => {
  let leftAt = null;
  return AppState.addEventListener("change", (state) => {
    if (state !== "active") {
      leftAt ??= clock.now();
      return;
    }
    if (leftAt && clock.now() - leftAt >= LONG_ABSENCE_MS) setView({});
    leftAt = null;
  });
};

/** What Stash shows: its `tab`, its `list` if one is chosen, and the `order` for that tab's query. */
const useStashView = (counts) => {
  const lists = useOverview("lists");
  const [{ tab: chosen, listId, ...order }, setView] = useState({});
  const [lastAddedId, setLastAddedId] = useState();
  if (order.firstId && order.firstId !== lastAddedId)
    setLastAddedId(order.firstId);
  const tab = chosen ?? openingTab(counts);

  useEffect(() => {
    const stopFollowing = followAdditions(setView);
    const returning = openAfreshOnReturn(setView);
    return () => {
      stopFollowing();
      returning.remove();
    };
  }, []);

  return {
    tab,
    // A list that is deleted stops filtering.
    list: lists.find(({ id }) => id === listId),
    order,
    lastAddedId,
    showTab: (next) => setView({ tab: next, listId }),
    showList: (id) => setView({ tab, listId: id }),
    showPrompts: () => setView({ tab: "ready", promptsFirst: true }),
  };
};

export default useStashView;
