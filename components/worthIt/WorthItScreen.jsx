import { useLocalSearchParams } from "expo-router";
import { isActive } from "../../rules/item";
import { readItem } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import ItemGone from "../item/ItemGone";
import useItemId from "../item/useItemId";
import { goBack, goHome } from "../shell/routes";
import Screen from "../shell/Screen";
import useQuery from "../store/useQuery";
import EmptyState from "../ui/EmptyState";
import QuestionFlow from "./QuestionFlow";
import ScoreResult from "./ScoreResult";

/** With `justSaved`, it ends at Stash. Otherwise it returns to the screen that opened it. */
const WorthItScreen = () => {
  const item = useQuery(readItem, { id: useItemId() });
  const { justSaved, change } = useLocalSearchParams();
  const leave = justSaved ? goHome : goBack;

  if (!item) return <ItemGone item={item} title={t("worthIt.title")} />;
  if (isActive(item))
    return (
      <QuestionFlow key={item.id} item={item} change={change} onLeave={leave} />
    );
  if (item.answers)
    return <ScoreResult item={item} onBack={leave} onDone={leave} />;
  return (
    <Screen title={t("worthIt.title")}>
      <EmptyState
        icon="lock-closed-outline"
        title={t("worthIt.notScored")}
        hint={t("worthIt.frozen")}
      />
    </Screen>
  );
};

export default WorthItScreen;
