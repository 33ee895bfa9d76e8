import { StyleSheet, View } from "react-native";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Heading from "../ui/Heading";
import IconButton from "../ui/IconButton";
import { announce } from "../ui/platform";
import Text from "../ui/Text";
import { recencyOf, weekRange } from "./wording";

const WeekPicker = ({ week, previous, next, onMove }) => {
  const recency = recencyOf(week, useOverview("today"));
  const arrow = (icon, label, to) => (
    <IconButton
      icon={icon}
      size={20}
      label={label}
      disabled={!to}
      onPress={() => {
        onMove(to);
        announce(weekRange(to));
      }}
    />
  );
  return (
    <View style={styles.picker}>
      {arrow("chevron-back", t("weekly.previous"), previous)}
      <View style={styles.dates}>
        <Heading variant="body" weight="semibold" center>
          {weekRange(week)}
        </Heading>
        {recency !== "earlier" && (
          <Text variant="caption" tone="muted" center>
            {t(`weekly.when.${recency}`)}
          </Text>
        )}
      </View>
      {arrow("chevron-forward", t("weekly.next"), next)}
    </View>
  );
};

const styles = StyleSheet.create({
  // The arrows line up under the header's buttons.
  picker: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -12,
    marginTop: -10,
    marginBottom: -6,
  },
  dates: { flex: 1 },
});

export default WeekPicker;
