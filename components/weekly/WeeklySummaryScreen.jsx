import { router, Stack, useLocalSearchParams } from "expo-router";
import { useEffect, useRef } from "react";
import {
  isQuiet,
  lastWeekOf,
  neighboursOf,
  weekFromLink,
} from "../../rules/weekly";
import { setFlags } from "../../services/device/flags";
import { readWeek } from "../../services/queries/weekly";
import { shareText } from "../../services/device/shareText";
import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import SummarySkeleton from "../skeleton/SummarySkeleton";
import { attempt, showNotice } from "../store/notices";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import IconButton from "../ui/IconButton";
import Summary from "./Summary";
import WeekPicker from "./WeekPicker";
import WeekSwipe from "./WeekSwipe";
import { weekAsText } from "./wording";

// Otherwise iOS 26 takes a swipe from anywhere as Back. One from the edge still is.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const share = async (summary) => {
  const result = await attempt(
    shareText(weekAsText(summary)),
    t("weekly.share.failed"),
  );
  if (result?.value === "copied") showNotice(t("weekly.share.copied"));
};

const WeeklySummaryScreen = () => {
  const scrollRef = useRef(null);
  const today = useOverview("today");
  const firstDay = useOverview("firstDay");
  const { currency } = useOverview("settings");
  const week = weekFromLink(useLocalSearchParams().week, today);
  const summary = useQuery(readWeek, { week, today, firstDay, currency });

  useEffect(() => {
    if (week === lastWeekOf(today)) setFlags({ summarySeenWeek: week });
  }, [week, today]);

  const moves = {
    ...neighboursOf(week, today, firstDay),
    onMove: (to) => {
      router.setParams({ week: to });
      scrollRef.current.scrollTo({ y: 0, animated: false });
    },
  };

  return (
    <Screen
      title={t("weekly.title")}
      scrollRef={scrollRef}
      right={
        <IconButton
          icon="share-outline"
          label={t("weekly.share.action")}
          disabled={!summary || isQuiet(summary.totals)}
          onPress={() => share(summary)}
        />
      }
    >
      <Stack.Screen options={EDGE_SWIPE_ONLY} />
      {/* The dates follow the figures, so they never label another week's. */}
      <WeekPicker week={summary?.week ?? week} {...moves} />
      <WeekSwipe {...moves}>
        {summary ? <Summary summary={summary} /> : <SummarySkeleton />}
      </WeekSwipe>
    </Screen>
  );
};

export default WeeklySummaryScreen;
