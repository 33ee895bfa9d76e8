import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FREE_LIMIT } from "../../rules/tier";
import { t } from "../../utils/i18n";
import EmptyList from "./EmptyList";
import ListFilter from "./ListFilter";
import { openScreen } from "../shell/routes";
import Screen from "../shell/Screen";
import useOverview from "../store/useOverview";
import { GAP, GUTTER, RADIUS } from "../Theme";
import Button from "../ui/Button";
import Tabs from "../ui/Tabs";
import useColumnMargin from "../ui/useColumnMargin";
import LastWeekCard from "../weekly/LastWeekCard";
import Drafts from "./Drafts";
import HistoryFilters from "./HistoryFilters";
import MoneyKept from "../kept/MoneyKept";
import NotificationBanner from "../reminders/NotificationBanner";
import StashEmpty from "./StashEmpty";
import StashList from "./StashList";

const StashScreen = () => {
  const counts = useOverview("counts");
  const pro = useOverview("pro");
  const margin = useColumnMargin();
  const [tab, setTab] = useState("waiting");
  const [listId, setListId] = useState(null);
  // A list that is deleted stops filtering.
  const list = useOverview("lists").find(({ id }) => id === listId);
  const [historyFilters, setHistoryFilters] = useState({
    search: "",
    outcome: null,
  });

  const tabs = [
    { value: "waiting", label: t("stash.tabs.waiting") },
    {
      value: "ready",
      label: t("stash.tabs.ready"),
      badge: counts.ready,
      // Regret prompts don't count as ready, so they get a mark and no number.
      dot: counts.prompts > 0,
      hint: t("stash.readyHint", { count: counts.ready }),
    },
    { value: "history", label: t("stash.tabs.history") },
  ];

  return (
    <Screen
      tab
      fixed
      title={t("stash.title")}
      right={
        pro
          ? null
          : t("stash.counter", { used: counts.active, limit: FREE_LIMIT })
      }
    >
      <StashList
        tab={tab}
        filters={{ listId: list?.id, ...(tab === "history" && historyFilters) }}
        header={
          <>
            <MoneyKept />
            <LastWeekCard />
            <NotificationBanner />
            <Tabs tabs={tabs} value={tab} onChange={setTab} />
            <ListFilter value={list?.id ?? null} onChange={setListId} />
            {tab === "history" && counts.decided > 0 && (
              <HistoryFilters
                filters={historyFilters}
                onChange={setHistoryFilters}
              />
            )}
          </>
        }
        empty={
          list ? (
            <EmptyList list={list} onShowAll={() => setListId(null)} />
          ) : (
            <StashEmpty tab={tab} onShowReady={() => setTab("ready")} />
          )
        }
        footer={
          <View style={styles.footer}>{tab === "waiting" && <Drafts />}</View>
        }
      />
      <Button
        icon="add"
        label={t("common.add")}
        onPress={() => openScreen("ItemForm")}
        style={[styles.add, { right: margin }]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  // The last row scrolls clear of the Add button.
  footer: { paddingTop: GAP, paddingBottom: 72 },
  add: {
    position: "absolute",
    bottom: GUTTER,
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: RADIUS.card,
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.25)",
  },
});

export default StashScreen;
