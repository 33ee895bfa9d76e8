import { StyleSheet, View } from "react-native";
import { GAP } from "../Theme";
import Text from "../ui/Text";
import Photo from "./Photo";

/** An item in brief: a small photo, its name and one line of `detail`. */
const ItemLine = ({ item, detail }) => (
  <View style={styles.line}>
    <Photo item={item} size={48} />
    <View style={styles.text}>
      <Text weight="semibold" numberOfLines={2}>
        {item.title}
      </Text>
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: GAP },
  text: { flex: 1 },
});

export default ItemLine;
