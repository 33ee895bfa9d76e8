import { StyleSheet, View } from "react-native";
import CardSkeleton from "./CardSkeleton";

const HEADLINE = [
  ["35%", 14],
  ["55%", 42],
  ["70%", 14],
];
const TILE = [
  ["70%", 14],
  ["100%", 40],
];
const CHART = [
  ["35%", 18],
  ["100%", 126],
];

/** A headline figure, then three tiles, then a chart. */
const SummarySkeleton = () => (
  <>
    <CardSkeleton lines={HEADLINE} />

    <View style={styles.tiles}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.tile}>
          <CardSkeleton lines={TILE} />
        </View>
      ))}
    </View>
    <CardSkeleton lines={CHART} />
  </>
);

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: 8 },
  tile: { flex: 1 },
});

export default SummarySkeleton;
