import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { chartCurrency, toBar } from "../../rules/weekly";
import { money } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const HEIGHT = 84;
const LEAST_HEIGHT = 4;

/** Kept is filled and spent is outlined, so they differ by more than colour. */
export const Swatch = ({ isSpent, style }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        isSpent
          ? { borderWidth: 1.5, borderColor: colors.muted }
          : { backgroundColor: colors.accent },
        style,
      ]}
    />
  );
};

const Dot = () => {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors.muted }]} />;
};

const Column = ({ column, peak }) => {
  const { colors } = useTheme();
  const { bars, label, description, isNow, onPress } = column;
  const content = (
    <>
      <View style={[styles.plot, { borderColor: colors.track }]}>
        {bars.map(
          ({ minor }, index) =>
            minor > 0 && (
              <Swatch
                key={index}
                isSpent={index > 0}
                style={[
                  styles.bar,
                  { height: Math.max(LEAST_HEIGHT, (HEIGHT * minor) / peak) },
                ]}
              />
            ),
        )}
      </View>
      <View style={styles.label}>
        {label && (
          <Text
            variant="caption"
            tone={isNow ? "green" : "muted"}
            weight={isNow ? "bold" : "regular"}
          >
            {label}
          </Text>
        )}
        {bars.some(({ hasMore }) => hasMore) && <Dot />}
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      label={description}
      hint={t("weekly.opensItems")}
      onPress={onPress}
      style={styles.column}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.column}>
      {content}
    </View>
  );
};

/**
 * Amounts side by side on one scale. Each column is `{ key, totals, label, description, isNow,
 * onPress }`, where `totals` is what was kept and, optionally, what was spent.
 */
const ColumnChart = ({ columns, axis }) => {
  const { colors } = useTheme();
  const currency = chartCurrency(columns.flatMap(({ totals }) => totals));
  const drawn = columns.map((column) => ({
    ...column,
    bars: column.totals.map((total) => toBar(total, currency)),
  }));
  const bars = drawn.flatMap((column) => column.bars);
  const peak = Math.max(...bars.map(({ minor }) => minor));

  return (
    <View>
      <View aria-hidden style={[styles.scale, { borderColor: colors.track }]}>
        <Text variant="caption" tone="muted" amount>
          {money(peak, currency)}
        </Text>
      </View>
      <View style={styles.columns}>
        {drawn.map((column) => (
          <Column key={column.key} column={column} peak={peak} />
        ))}
      </View>
      {axis}
      {bars.some(({ hasMore }) => hasMore) && (
        <View style={styles.note}>
          <Dot />
          <Text variant="caption" tone="muted" style={styles.noteText}>
            {t("weekly.chart.hasMore", { currency })}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  scale: { borderBottomWidth: 1, paddingBottom: 2 },
  columns: { flexDirection: "row" },
  column: { flex: 1, minWidth: 0, justifyContent: "flex-start", gap: 4 },
  plot: {
    height: HEIGHT + 1,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: 3,
    borderBottomWidth: 1,
  },
  bar: {
    width: 14,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    borderBottomWidth: 0,
  },
  label: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
  },
  dot: { width: 5, height: 5, borderRadius: 3 },
  note: { flexDirection: "row", alignItems: "center", gap: 6, paddingTop: 8 },
  noteText: { flexShrink: 1 },
});

export default ColumnChart;
