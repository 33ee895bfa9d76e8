import { memo, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FREE_LIMIT, hasRoom } from "../../rules/tier";
import { t } from "../../utils/i18n";
import BackupCard from "../data/BackupCard";
import MoneyKept from "../kept/MoneyKept";
import NotificationBanner from "../reminders/NotificationBanner";
import { openScreen } from "../shell/routes";
import Screen from "../shell/Screen";
import useOverview from "../store/useOverview";
import { GUTTER, RADIUS } from "../Theme";
import Button from "../ui/Button";
import Inline from "../ui/Inline";
import Tabs from "../ui/Tabs";
import useArrival from "../ui/useArrival";
import useColumnMargin from "../ui/useColumnMargin";
import LastWeekCard from "../weekly/LastWeekCard";
import useUnseenWeek from "../weekly/useUnseenWeek";
import Counts from "./Counts";
import DraftRow from "./DraftRow";
import EmptyList from "./EmptyList";
import HistoryFilters from "./HistoryFilters";
import ListFilter from "./ListFilter";
import StashEmpty from "./StashEmpty";
import StashList from "./StashList";
import useStashView from "./useStashView";

const Stash = memo(function Stash({ counts }) {
  const pro = useOverview("pro");
  const [oldestDraft] = useOverview("drafts");
  const unseenWeek = useUnseenWeek();
  const margin = useColumnMargin();
  const { tab, list, order, lastAddedId, showTab, showList, showPrompts } =
    useStashView(counts);
  // Answering a prompt or starting a draft slides the next one under the finger.
  useArrival([counts.prompts, counts.ready, counts.waiting].join());
  const [historyFilters, setHistoryFilters] = useState({
    search: "",
    outcome: null,
  });

  const isHistory = tab === "history";
  const tabs = [
    { value: "waiting", label: t("stash.tabs.waiting") },
    {
      value: "ready",
      label: t("stash.tabs.ready"),
      badge: counts.ready,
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
        // A new item leads the list, so the list starts from its top again.
        key={lastAddedId}
        tab={tab}
        filters={{
          listId: list?.id,
          ...order,
          ...(isHistory && historyFilters),
        }}
        header={
          <>
            <MoneyKept />
            {unseenWeek ? <LastWeekCard {...unseenWeek} /> : <BackupCard />}
            <NotificationBanner />
            <View>
              <Tabs tabs={tabs} value={tab} onChange={showTab} />
              <Inline style={styles.chips}>
                <ListFilter value={list?.id ?? null} onChange={showList} />
                {!isHistory && (
                  <Counts
                    prompts={counts.prompts}
                    onShowPrompts={showPrompts}
                  />
                )}
              </Inline>
            </View>
            {!isHistory && oldestDraft && hasRoom(pro, counts.active) && (
              <DraftRow canStart draft={oldestDraft} />
            )}
            {isHistory && counts.decided > 0 && (
              <HistoryFilters
                filters={historyFilters}
                onChange={setHistoryFilters}
              />
            )}
          </>
        }
        empty={
          list ? (
            <EmptyList list={list} onShowAll={() => showList(null)} />
          ) : (
            <StashEmpty tab={tab} onShowReady={() => showTab("ready")} />
          )
        }
        footer={<View style={styles.footer} />}
      />
      <Button
        icon="add"
        label={t("common.add")}
        onPress={() => openScreen("ItemForm", list && { list: list.id })}
        style={[styles.add, { right: margin }]}
      />
    </Screen>
  );
});

// The counts mostly change while Stash is behind another screen, which should paint first.
const StashScreen = () => (
  <Stash counts={useDeferredValue(useOverview("counts"))} />
);

const styles = StyleSheet.create({
  chips: { paddingTop: 6, rowGap: 0 },
  // The last row scrolls clear of the Add button.
  footer: { height: 72 },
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
