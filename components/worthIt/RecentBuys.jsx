import { categoryName, shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useCategory from "../store/useCategory";
import Row from "../ui/Row";
import Section from "../ui/Section";

const RecentBuys = ({ buys, categoryId }) => {
  const category = useCategory(categoryId);
  return (
    <Section
      title={t("worthIt.recentBuys", { category: categoryName(category) })}
    >
      {buys.map(({ id, title, decidedOn }) => (
        <Row key={id} label={title} value={shortDay(decidedOn)} />
      ))}
    </Section>
  );
};

export default RecentBuys;
