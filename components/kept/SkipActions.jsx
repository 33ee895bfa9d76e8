import { router } from "expo-router";
import { useState } from "react";
import { isActive } from "../../rules/item";
import { markBoughtLater } from "../../services/commands/decisions";
import { readSequel } from "../../services/queries/boughtLater";
import { shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import PurchaseDialog from "../spending/PurchaseDialog";
import { attempt, showNotice } from "../store/notices";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Row from "../ui/Row";
import Section from "../ui/Section";
import useArrival from "../ui/useArrival";

/** What can still happen to a skipped item: a new wait, or the mark that it was bought after all. */
const SkipActions = ({ item }) => {
  const sequel = useQuery(readSequel, { id: item.id });
  const pro = useOverview("pro");
  const today = useOverview("today");
  // The offer to log comes once, with the mark, so that one purchase is not logged twice.
  const [log, setLog] = useState(null);
  const isMarked = Boolean(item.boughtLaterAt);
  useArrival(isMarked);

  const mark = async (isBought) => {
    if (await attempt(markBoughtLater(item.id, isBought)))
      setLog(isBought && pro ? "offered" : null);
  };
  const isBought = sequel?.state === "bought";
  const isWaiting = Boolean(sequel) && isActive(sequel);
  // Pushed, since this may itself be Item Detail.
  const openSequel = () =>
    router.push({ pathname: "/screens/ItemDetail", params: { id: sequel.id } });
  // A new wait joins the end of the chain.
  const again = sequel?.state === "skipped" ? sequel.id : item.id;

  return (
    <>
      <Section>
        {isWaiting ? (
          <Row
            icon="hourglass-outline"
            label={t("kept.waitingAgain")}
            onPress={openSequel}
          />
        ) : (
          <Row
            icon="refresh-outline"
            label={t("kept.wantAgain")}
            detail={t("kept.wantAgainHint")}
            onPress={() => openScreen("ItemForm", { again })}
          />
        )}
        {isBought && (
          <Row
            icon="bag-check-outline"
            label={t("kept.boughtOn", { day: shortDay(sequel.decidedOn) })}
            onPress={openSequel}
          />
        )}
        {!isBought && !isMarked && (
          <Row
            icon="bag-check-outline"
            label={t("kept.mark")}
            trailing={false}
            onPress={() => mark(true)}
          />
        )}
        {isMarked && (
          <Row
            icon="bag-check-outline"
            label={t("kept.marked")}
            detail={t("kept.markedHint")}
          />
        )}
        {isMarked && log && (
          <Row
            icon="wallet-outline"
            label={t("kept.log")}
            detail={t("kept.logHint")}
            onPress={() => setLog("open")}
          />
        )}
        {isMarked && (
          <Row
            icon="arrow-undo-outline"
            label={t("kept.unmark")}
            trailing={false}
            onPress={() => mark(false)}
          />
        )}
      </Section>
      {log === "open" && (
        <PurchaseDialog
          purchase={{
            title: item.title,
            amountMinor: item.priceMinor,
            currency: item.currency,
            categoryId: item.categoryId,
            date: today,
          }}
          onSaved={() => {
            setLog(null);
            showNotice(t("kept.logged"));
          }}
          onDismiss={() => setLog((step) => step && "offered")}
        />
      )}
    </>
  );
};

export default SkipActions;
