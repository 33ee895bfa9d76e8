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
import { COLUMN, GAP, GUTTER } from "../Theme";
import Card from "../ui/Card";
import { namedByText, useFontScale } from "../ui/platform";
import Text from "../ui/Text";
import { openList } from "./links";
import { countChange } from "./wording";

const TILE_GAP = 8;
const CHARACTER_WIDTH = 8.5;
const LABEL_LENGTH = 7;

const Caption = ({ children, ...props }) =>
  children ? (
    <Text variant="caption" tone="muted" {...props}>
      {children}
    </Text>
  ) : null;

const Tile = ({ week, event, total, before, isStacked }) => {
  const label = t(`weekly.lists.${event}`);
  const change = before && countChange(total, before);
  return (
    <Card
      testID={`week-${event}`}
      {...namedByText(
        joinFacts([
          `${label}: ${total.count}`,
          allAmounts(total),
          change,
          unpricedNote(total),
        ]),
      )}
      hint={t("weekly.opensItems")}
      onPress={() => openList(week, event)}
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
        <Caption>{change}</Caption>
        <Caption>{unpricedNote(total)}</Caption>
      </View>
    </Card>
  );
};

/** Three across, or one under another when an amount would otherwise break. */
const EventTiles = ({ summary: { week, totals, before } }) => {
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth);
  const room = (width - 2 * GUTTER - 2 * TILE_GAP) / 3 - 2 * GAP;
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
          before={before?.[event]}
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
