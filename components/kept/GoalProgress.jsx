import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { goalPercent } from "../../rules/goal";
import { t } from "../../utils/i18n";
import TextLink from "../item/TextLink";
import { GAP } from "../Theme";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import GoalBar from "./GoalBar";
import GoalDialog from "./GoalDialog";
import { goalProgressLine } from "./wording";

/** `gainMinor` is given on a skip's result, which also spells out the amounts. */
const GoalProgress = ({ goal, gainMinor }) => {
  const { colors } = useTheme();
  const [isSetting, setSetting] = useState(false);
  const { name, percent } = goal;
  const gain = gainMinor ?? 0;
  const before = goalPercent(goal.keptMinor - gain, goal.amountMinor);
  const hasMoved = before !== percent;

  return (
    <View testID="goal" style={[styles.goal, { borderColor: colors.track }]}>
      <Inline
        accessible
        role="group"
        aria-label={t(hasMoved ? "kept.goal.moved" : "kept.goal.standing", {
          name,
          before,
          percent,
        })}
      >
        <Icon name="flag" size={20} tone="green" />
        <Text weight="semibold" style={styles.name}>
          {name}
        </Text>
        {hasMoved && (
          <>
            <Text variant="small" tone="muted" amount>
              {t("kept.goal.percent", { percent: before })}
            </Text>
            <Icon name="arrow-forward" size={14} />
          </>
        )}
        <Text weight="bold" amount>
          {t("kept.goal.percent", { percent })}
        </Text>
      </Inline>
      <GoalBar goal={goal} gainMinor={gain} />
      {gainMinor !== undefined && (
        <Text variant="small" tone="muted">
          {goalProgressLine(goal)}
        </Text>
      )}
      {goal.isReached && (
        <Inline style={styles.reached}>
          <Icon name="sparkles" size={20} tone="green" />
          <Text weight="semibold" style={styles.grow}>
            {t("kept.goal.reached")}
          </Text>
          <TextLink
            label={t("kept.goal.new")}
            onPress={() => setSetting(true)}
          />
        </Inline>
      )}
      {isSetting && <GoalDialog onDismiss={() => setSetting(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  goal: { marginTop: GAP, paddingTop: GAP, borderTopWidth: 1, gap: 8 },
  name: { flexGrow: 1, flexBasis: "40%" },
  reached: { marginTop: 4 },
  grow: { flexGrow: 1 },
});

export default GoalProgress;
