import { hasSpendingRecords } from "../../services/queries/spending";
import { t } from "../../utils/i18n";
import { openPaywall } from "../shell/routes";
import Screen from "../shell/Screen";
import usePlan from "../store/usePlan";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import SpendingMonth from "./SpendingMonth";

const SpendingScreen = () => {
  const { pro, lapsed } = usePlan();
  // Records from an export are shown on any plan.
  const hasRecords = useQuery(hasSpendingRecords);
  if (pro || lapsed || hasRecords) return <SpendingMonth />;
  return (
    <Screen tab title={t("spending.title")}>
      {hasRecords === false && (
        <EmptyState
          icon="wallet-outline"
          title={t("spending.offer.title")}
          hint={t("spending.offer.hint")}
        >
          <Button
            label={t("pro.upgrade")}
            onPress={() => openPaywall("spending")}
          />
        </EmptyState>
      )}
    </Screen>
  );
};

export default SpendingScreen;
