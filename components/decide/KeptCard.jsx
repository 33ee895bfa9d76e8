import { router } from "expo-router";
import { t } from "../../utils/i18n";
import MoneyKept from "../kept/MoneyKept";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import Later from "../ui/Later";
import Note from "../ui/Note";

/** Money kept and the goal, moving up by the skipped item's price when `isFresh`. */
const KeptCard = ({ item, isFresh, forGoalMinor }) => {
  const { currency, goalCurrency, payMinor } = useOverview("settings");
  const gain = {
    keptMinor: item.currency === currency ? (item.priceMinor ?? 0) : 0,
    goalMinor: forGoalMinor,
  };
  const wasCounted =
    item.priceMinor > 0 && item.currency === goalCurrency && !forGoalMinor;

  if (!isFresh) return <MoneyKept />;
  return (
    <>
      <MoneyKept gain={gain} />
      {wasCounted && item.linkedToId && (
        <Note>{t("kept.goal.countedOnce")}</Note>
      )}
      {!goalCurrency && (
        <Later>
          <Button
            kind="text"
            icon="flag-outline"
            label={t(`decide.toSettings.${payMinor ? "goal" : "goalOrPay"}`)}
            onPress={() => router.dismissTo("/Settings")}
          />
        </Later>
      )}
    </>
  );
};

export default KeptCard;
