import {
  categoryName,
  dayAndTime,
  waitLength,
} from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useCategory from "../store/useCategory";
import useOverview from "../store/useOverview";
import Row from "../ui/Row";
import Section from "../ui/Section";

const ItemFacts = ({ item }) => {
  const lists = useOverview("lists");
  const facts = {
    category: categoryName(useCategory(item.categoryId)),
    list: lists.length > 1 && lists.find(({ id }) => id === item.listId)?.name,
    wait: waitLength(item.cooldownMinutes),
    stashed: dayAndTime(item.stashedAt),
    due: !item.decidedAt && dayAndTime(item.dueAt),
    decided: item.decidedAt && dayAndTime(item.decidedAt),
    shop: item.sourceUrl && new URL(item.sourceUrl).hostname,
  };
  return (
    <Section>
      {Object.entries(facts).map(
        ([key, value]) =>
          value && (
            <Row key={key} label={t(`item.facts.${key}`)} value={value} />
          ),
      )}
    </Section>
  );
};

export default ItemFacts;
