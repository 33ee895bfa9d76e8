import { StyleSheet } from "react-native";
import {
  allAmounts,
  joinFacts,
  unpricedNote,
} from "../../services/wording/format";
import { t } from "../../utils/i18n";
import TotalFigure from "../item/TotalFigure";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import Text from "../ui/Text";
import { openList } from "./links";
import { keptChange, recencyOf } from "./wording";

const KeptHeadline = ({ summary }) => {
  const today = useOverview("today");
  const { week, totals } = summary;
  const title = t(`weekly.kept.${recencyOf(week, today)}`);
  const detail = joinFacts([
    keptChange(summary, today),
    unpricedNote(totals.skipped),
  ]);
  return (
    <Card
      label={joinFacts([`${title} ${allAmounts(totals.skipped)}`, detail])}
      hint={t("weekly.opensItems")}
      onPress={() => openList(week, "skipped")}
      style={styles.card}
    >
      <Text variant="small" tone="muted">
        {title}
      </Text>
      <TotalFigure testID="week-kept" total={totals.skipped} />
      {detail !== "" && (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0 } });

export default KeptHeadline;
