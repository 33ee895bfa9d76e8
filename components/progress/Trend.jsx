import { StyleSheet, View } from "react-native";
import { TREND_WEEKS } from "../../rules/progress";
import { hasAmount } from "../../rules/weekly";
import { allAmounts, shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { GUTTER } from "../Theme";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Text from "../ui/Text";
import ColumnChart from "../weekly/ColumnChart";
import { openWeek } from "../weekly/links";
import { weekRange } from "../weekly/wording";

/** Money kept in each recent week. Its columns are too narrow to tap, so the list below opens them. */
const Trend = ({ trend }) => {
  if (!trend.some(({ kept }) => hasAmount(kept))) return null;
  const columns = trend.map(({ week, kept }) => ({
    key: week,
    totals: [kept],
    description: `${weekRange(week)}: ${t("weekly.keptAmount", { amount: allAmounts(kept) })}`,
  }));
  const axis = (
    <Inline aria-hidden spread>
      <Text variant="caption" tone="muted">
        {shortDay(trend[0].week)}
      </Text>
      <Text variant="caption" tone="muted">
        {t("progress.thisWeek")}
      </Text>
    </Inline>
  );
  return (
    <Section>
      <View style={styles.chart}>
        <Heading variant="body" weight="semibold">
          {t("progress.trend", { count: TREND_WEEKS })}
        </Heading>
        <ColumnChart columns={columns} axis={axis} />
      </View>
      <Row
        icon="calendar-outline"
        label={t("progress.openThisWeek")}
        onPress={() => openWeek(trend.at(-1).week)}
      />
    </Section>
  );
};

const styles = StyleSheet.create({ chart: { padding: GUTTER, gap: 8 } });

export default Trend;
