import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP } from "../Theme";
import Card from "../ui/Card";
import { useFontScale } from "../ui/platform";
import Photo from "./Photo";

const MIN_PHOTO_WIDTH = 56;

/** A card with the item's photo flush left. The photo gives way as the text needs room. */
const PhotoCard = ({ item, large, children, ...props }) => {
  const room = useWindowDimensions().width / useFontScale();
  const width = Math.min(large ? 132 : 104, room * (large ? 0.29 : 0.26));
  return (
    <Card flush style={styles.card} {...props}>
      {width >= MIN_PHOTO_WIDTH && <Photo item={item} width={width} />}
      <View style={styles.body}>{children}</View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  body: {
    flex: 1,
    minHeight: 96,
    justifyContent: "center",
    padding: GAP,
    gap: 4,
  },
});

export default PhotoCard;
