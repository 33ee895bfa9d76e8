import { StyleSheet, View } from "react-native";
import Heading from "./Heading";
import IconButton from "./IconButton";
import { announce } from "./platform";
import Text from "./Text";

/** Steps through periods, each worded by `name`. An arrow is `{ label, to }`, and is off with no `to`. */
const Stepper = ({ value, name, caption, previous, next, onMove }) => {
  const arrow = (icon, { label, to }) => (
    <IconButton
      icon={icon}
      size={20}
      label={label}
      disabled={!to}
      onPress={() => {
        onMove(to);
        announce(name(to));
      }}
    />
  );
  return (
    <View style={styles.stepper}>
      {arrow("chevron-back", previous)}
      <View style={styles.period}>
        <Heading variant="body" weight="semibold" center>
          {name(value)}
        </Heading>
        {caption && (
          <Text variant="caption" tone="muted" center>
            {caption}
          </Text>
        )}
      </View>
      {arrow("chevron-forward", next)}
    </View>
  );
};

const styles = StyleSheet.create({
  // The arrows line up under the header's buttons.
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -12,
    marginTop: -10,
    marginBottom: -6,
  },
  period: { flex: 1 },
});

export default Stepper;
