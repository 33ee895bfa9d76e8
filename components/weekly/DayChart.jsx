import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { hasAmount, isQuiet } from "../../rules/weekly";
import { formatDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import { GUTTER } from "../Theme";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import IconButton from "../ui/IconButton";
import Inline from "../ui/Inline";
import Row from "../ui/Row";
import Text from "../ui/Text";
import ColumnChart, { Swatch } from "./ColumnChart";
import { openDay } from "./links";
import { dayFacts, weekday } from "./wording";

const Key = ({ series }) => (
  <View aria-hidden style={styles.key}>
    <Swatch isSpent={series === "spent"} style={styles.swatch} />
    <Text variant="caption" tone="muted">
      {t(`weekly.chart.${series}`)}
    </Text>
  </View>
);

/** Kept and spent on each day, as bars or as a list. With no amount to draw, only the list. */
const DayChart = ({ summary: { days, totals } }) => {
  const today = useOverview("today");
  const [prefersList, setPrefersList] = useState(false);
  const canDraw = hasAmount(totals.skipped) || hasAmount(totals.bought);
  const isList = prefersList || !canDraw;

  const columns = days.map((facts) => ({
    key: facts.day,
    totals: [facts.skipped, facts.bought],
    label: formatDay(facts.day, { weekday: "narrow" }),
    description: `${weekday(facts.day)}: ${dayFacts(facts)}`,
    isNow: facts.day === today,
    onPress: isQuiet(facts) ? null : () => openDay(facts.day),
  }));

  return (
    <Card flush>
      <View style={styles.top}>
        <Inline spread style={styles.titles}>
          <Heading variant="body" weight="semibold">
            {t("weekly.chart.title")}
          </Heading>
          {!isList && (
            <Inline>
              <Key series="kept" />
              <Key series="spent" />
            </Inline>
          )}
        </Inline>
        {canDraw && (
          <IconButton
            icon={isList ? "stats-chart-outline" : "list-outline"}
            size={20}
            tone="green"
            label={t(`weekly.chart.${isList ? "asChart" : "asList"}`)}
            onPress={() => setPrefersList(!isList)}
          />
        )}
      </View>
      {isList ? (
        days
          .filter((facts) => !isQuiet(facts))
          .map((facts) => (
            <Row
              key={facts.day}
              label={weekday(facts.day)}
              detail={dayFacts(facts)}
              onPress={() => openDay(facts.day)}
            />
          ))
      ) : (
        <View style={styles.chart}>
          <ColumnChart columns={columns} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  titles: { flex: 1, paddingVertical: 14 },
  key: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  chart: { paddingHorizontal: GUTTER, paddingBottom: 14, marginTop: -4 },
});

export default DayChart;
