import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Card from "../ui/Card";

/** A card of grey lines. `lines` gives each one's `[width, height]`. */
const CardSkeleton = ({
  lines = [
    ["70%", 16],
    ["35%", 20],
    ["100%", 16],
  ],
}) => {
  const { colors } = useTheme();
  return (
    <Card aria-hidden>
      {lines.map(([width, height], index) => (
        <View
          key={index}
          style={[
            styles.line,
            { width, height, backgroundColor: colors.track },
          ]}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ line: { borderRadius: 6 } });

export default CardSkeleton;
