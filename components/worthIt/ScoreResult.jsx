import { categoryKey } from "../../rules/categories";
import { isActive } from "../../rules/item";
import { t } from "../../utils/i18n";
import Reflection from "../item/Reflection";
import PriceInTerms from "../kept/PriceInTerms";
import Screen from "../shell/Screen";
import useCategory from "../store/useCategory";
import Button from "../ui/Button";
import Note from "../ui/Note";
import ParkedCard from "./ParkedCard";
import ScoreRecord from "./ScoreRecord";
import ScoreSummary from "./ScoreSummary";
import { perUseLine } from "./wording";

/** Leads with the doubt and ends on the wait. */
const ScoreResult = ({ item, onChange, onBack, onDone }) => {
  const perUse = perUseLine(item, categoryKey(useCategory(item.categoryId)));
  return (
    <Screen
      title={t("worthIt.title")}
      onLeave={onBack}
      footer={<Button label={t("common.done")} onPress={onDone} />}
    >
      <ScoreSummary isResult item={item} onChange={onChange}>
        {perUse && <Note icon="pricetag-outline">{perUse}</Note>}
        {isActive(item) && <ScoreRecord item={item} />}
      </ScoreSummary>
      {isActive(item) && <PriceInTerms item={item} />}
      <Reflection item={item} />
      {item.state === "waiting" && <ParkedCard item={item} />}
      {!isActive(item) && (
        <Note icon="lock-closed-outline">{t("worthIt.frozen")}</Note>
      )}
    </Screen>
  );
};

export default ScoreResult;
