import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { PLANS_ON_SALE, PRODUCT_IDS } from "../../rules/plans";
import { Billing } from "../../services/billing";
import { t } from "../../utils/i18n";
import { goBack } from "../shell/routes";
import { showNotice } from "../store/notices";
import usePlan from "../store/usePlan";
import Button from "../ui/Button";
import Note from "../ui/Note";
import Text from "../ui/Text";
import usePrices from "./usePrices";
import useStoreCall from "./useStoreCall";

const plansFor = ({ pro, subscriber }) => {
  if (subscriber) return ["lifetime"];
  return pro ? [] : PLANS_ON_SALE;
};

/** The plans that the user can still buy, and Restore. Success returns to the calling screen. */
const Plans = ({ isGained }) => {
  const held = usePlan();
  const plans = isGained ? [] : plansFor(held);
  const { products, retry } = usePrices();
  const { isBusy, outcome, run } = useStoreCall();

  // Only while in front, since the store may answer after the user has moved on.
  useFocusEffect(
    useCallback(() => {
      if (outcome === "purchased" || outcome === "restored") goBack();
    }, [outcome]),
  );

  const hasCleared = isGained && outcome === "pending";
  useEffect(() => {
    if (hasCleared) showNotice(t("pro.outcomes.purchased"));
  }, [hasCleared]);

  if (plans.length === 0) {
    return <Button label={t("common.done")} onPress={goBack} />;
  }

  const buy = (plan) =>
    held.subscriber
      ? Billing.switchToLifetime()
      : Billing.purchase(PRODUCT_IDS[plan]);
  const labelOf = (plan) => {
    const product = products?.find((one) => one.plan === plan);
    return t(`pro.${product ? "prices" : "plans"}.${plan}`, product);
  };

  return (
    <>
      {held.subscriber && <Note tone="ink">{t("pro.stillSubscribed")}</Note>}
      {plans.map((plan, index) => (
        <Button
          key={plan}
          kind={index === 0 ? "primary" : "outline"}
          label={labelOf(plan)}
          disabled={isBusy}
          onPress={() => run(() => buy(plan))}
        />
      ))}
      {(isBusy || products === undefined) && (
        <Note icon="time-outline">{t("pro.waiting")}</Note>
      )}
      {outcome === "pending" && (
        <Note icon="time-outline">{t("pro.outcomes.pending")}</Note>
      )}
      {products === null && (
        <>
          <Note icon="cloud-offline-outline">{t("pro.noPrices")}</Note>
          <Button kind="text" label={t("common.tryAgain")} onPress={retry} />
        </>
      )}
      <Text variant="caption" tone="muted">
        {t("pro.renewal")}
      </Text>
      <Button
        kind="text"
        label={t("pro.restore")}
        disabled={isBusy}
        onPress={() => run(Billing.restore)}
      />
    </>
  );
};

export default Plans;
