import { StyleSheet } from "react-native";
import { goalShare } from "../../rules/goal";
import { priceLabel } from "../../services/wording/format";
import { t, tParts } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import Text from "../ui/Text";
import FactList from "./FactList";
import { workParts } from "./wording";

/** A price as hours of work and as a share of the goal. Nothing when neither applies. */
const PriceInTerms = ({ item }) => {
  const settings = useOverview("settings");
  const work = workParts(item, settings);
  const share = goalShare(item, settings);
  const facts = [
    work && { icon: "time-outline", parts: work },
    share !== null && {
      icon: "flag-outline",
      parts: tParts("kept.share", { count: share, name: settings.goalName }),
    },
  ].filter(Boolean);
  if (facts.length === 0) return null;

  return (
    <Card style={styles.card}>
      <Text variant="caption" weight="semibold" tone="muted">
        {t("kept.priceIsAlso", { price: priceLabel(item) })}
      </Text>
      <FactList facts={facts} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 4 } });

export default PriceInTerms;
