import { StyleSheet } from "react-native";
import {
  dayAndTime,
  joinFacts,
  priceLabel,
} from "../../services/wording/format";
import { mondayOf } from "../../utils/dates";
import { t } from "../../utils/i18n";
import ItemLine from "../item/ItemLine";
import { openScreen } from "../shell/routes";
import useOverview from "../store/useOverview";
import { GUTTER } from "../Theme";
import { asCaption } from "../ui/platform";
import Row from "../ui/Row";
import Section from "../ui/Section";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import { openList } from "./links";

/** What is ready now, and what comes due before this week ends. */
const UpNext = ({ readyId, dueItems, dueCount }) => {
  const today = useOverview("today");
  const { ready } = useOverview("counts");
  if (!readyId && dueCount === 0) return null;

  return (
    <Section>
      {readyId && (
        <Row
          icon="alarm-outline"
          label={t("stash.readyHint", { count: ready })}
          caption={t("item.decide")}
          trailing={
            <Text weight="semibold" tone="green" {...asCaption}>
              {t("item.decide")}
            </Text>
          }
          onPress={() => openScreen("Decide", { id: readyId })}
        />
      )}
      {dueCount > 0 && (
        <Row
          icon="hourglass-outline"
          label={t("weekly.due", { count: dueCount })}
          onPress={() => openList(mondayOf(today), "due")}
        />
      )}
      {dueItems.map((item) => {
        const detail = joinFacts([priceLabel(item), dayAndTime(item.dueAt)]);
        return (
          <Touchable
            key={item.id}
            label={`${item.title}, ${detail}`}
            onPress={() => openScreen("ItemDetail", { id: item.id })}
            style={styles.item}
          >
            <ItemLine item={item} detail={detail} />
          </Touchable>
        );
      })}
    </Section>
  );
};

const styles = StyleSheet.create({
  item: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});

export default UpNext;
