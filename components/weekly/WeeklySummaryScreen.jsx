import { router, Stack, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { lastWeekOf, neighboursOf, weekFromLink } from "../../rules/weekly";
import { setFlags } from "../../services/device/flags";
import { readWeek, readWeekRest } from "../../services/queries/weekly";
import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import SummarySkeleton from "../skeleton/SummarySkeleton";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import ShareButton from "./ShareButton";
import Summary from "./Summary";
import WeekPicker from "./WeekPicker";
import WeekSwipe from "./WeekSwipe";

// Otherwise iOS 26 takes a swipe from anywhere as Back. One from the edge still is.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const WeeklySummaryScreen = () => {
  const scrollRef = useRef(null);
  const today = useOverview("today");
  const firstDay = useOverview("firstDay");
  const pro = useOverview("pro");
  const { currency } = useOverview("settings");
  const week = weekFromLink(useLocalSearchParams().week, today);
  const summary = useQuery(readWeek, { week, today, firstDay, currency });
  const rest = useQuery(
    readWeekRest,
    { week, today, currency, pro },
    { isSlow: true },
  );

  // A week that ends while its summary is left open has not been seen whole.
  const noteOpened = useEffectEvent((opened) => {
    if (opened === lastWeekOf(today)) setFlags({ summarySeenWeek: opened });
  });
  useEffect(() => noteOpened(week), [week]);

  const moves = {
    ...neighboursOf(week, today, firstDay),
    onMove: (to) => {
      router.setParams({ week: to });
      scrollRef.current.scrollTo({ y: 0, animated: false });
    },
  };

  return (
    <Screen
      wide
      title={t("weekly.title")}
      scrollRef={scrollRef}
      right={<ShareButton summary={summary} />}
    >
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      {/* The dates follow the figures, so they never label another week's. */}
      <WeekPicker week={summary?.week ?? week} {...moves} />
      <WeekSwipe {...moves}>
        {summary ? (
          <Summary summary={summary} rest={rest} />
        ) : (
          <SummarySkeleton />
        )}
      </WeekSwipe>
    </Screen>
  );
};

export default WeeklySummaryScreen;
