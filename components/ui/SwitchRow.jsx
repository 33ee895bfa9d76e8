import { StyleSheet, View } from "react-native";
import { Switch, useTheme } from "react-native-paper";
import { lightPalette } from "../../utils/palette";
import Row from "./Row";

/** The whole row is the switch, so the small one in it is only a picture. */
const SwitchRow = ({ isOn, onChange, ...props }) => {
  const { colors } = useTheme();
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden inert style={styles.picture}>
          <Switch
            value={isOn}
            color={colors.accent}
            trackColor={{ true: colors.accent, false: colors.edge }}
            thumbColor={lightPalette.page}
            activeThumbColor={lightPalette.page}
          />
        </View>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({ picture: { pointerEvents: "none" } });

export default SwitchRow;
