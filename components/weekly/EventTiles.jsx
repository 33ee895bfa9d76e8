import { StyleSheet, useWindowDimensions, View } from "react-native";
import { EVENTS } from "../../rules/weekly";
import {
  allAmounts,
  joinFacts,
  money,
  otherAmounts,
  unpricedNote,
} from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { openItems } from "../patterns/links";
import { COLUMN, GAP, GUTTER, TWO_COLUMNS } from "../Theme";
import Card from "../ui/Card";
import { namedByText, useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import useIsWide from "../ui/useIsWide";

const TILE_GAP = 8;
const CHARACTER_WIDTH = 8.5;
const LABEL_LENGTH = 7;

const Caption = ({ children, ...props }) =>
  children ? (
    <Text variant="caption" tone="muted" {...props}>
      {children}
    </Text>
  ) : null;

const Tile = ({ week, event, total, isStacked }) => {
  const label = t(`weekly.lists.${event}`);
  return (
    <Card
      testID={`week-${event}`}
      {...namedByText(
        joinFacts([
          t(`weekly.tile.${event}`, total),
          allAmounts(total),
          unpricedNote(total),
        ]),
      )}
      hint={t("weekly.opensItems")}
      onPress={() => openItems({ week, list: event })}
      style={[styles.tile, isStacked ? styles.wide : styles.third]}
    >
      <View>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant="heading">{total.count}</Text>
      </View>
      <View style={isStacked && styles.amounts}>
        <Text
          variant="small"
          weight="semibold"
          tone={event === "skipped" ? "green" : "ink"}
          amount
        >
          {money(total.minor, total.currency)}
        </Text>
        <Caption amount>{otherAmounts(total)}</Caption>
        <Caption>{unpricedNote(total)}</Caption>
      </View>
    </Card>
  );
};

/** Three across, or one under another when an amount would otherwise break. */
const EventTiles = ({ summary: { week, totals } }) => {
  const { width } = useWindowDimensions();
  const column = useIsWide()
    ? (Math.min(width, TWO_COLUMNS.maxWidth) - 3 * GUTTER) / 2
    : Math.min(width, COLUMN.maxWidth) - 2 * GUTTER;
  const room = (column - 2 * TILE_GAP) / 3 - 2 * GAP;
  const lengths = Object.values(totals)
    .flatMap((total) => [total, ...total.others])
    .map(({ minor, currency }) => money(minor, currency).length);
  const isStacked =
    Math.max(LABEL_LENGTH, ...lengths) * CHARACTER_WIDTH * useFontScale() >
    room;

  return (
    <View style={[styles.tiles, !isStacked && styles.across]}>
      {EVENTS.map((event) => (
        <Tile
          key={event}
          week={week}
          event={event}
          total={totals[event]}
          isStacked={isStacked}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { gap: TILE_GAP },
  across: { flexDirection: "row" },
  tile: { padding: GAP, gap: 0, justifyContent: "flex-start" },
  third: { flex: 1 },
  wide: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: GUTTER,
  },
  amounts: { maxWidth: "100%", marginLeft: "auto", alignItems: "flex-end" },
});

export default EventTiles;
