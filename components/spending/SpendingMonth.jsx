import { useState } from "react";
import { otherCategory } from "../../rules/categories";
import { monthName } from "../../services/wording/format";
import {
  readOutsidePurchases,
  readSpending,
} from "../../services/queries/spending";
import { addMonths, monthOf } from "../../utils/dates";
import { t } from "../../utils/i18n";
import UpgradeCard from "../pro/UpgradeCard";
import Screen from "../shell/Screen";
import useOverview from "../store/useOverview";
import usePagedQuery from "../store/usePagedQuery";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Heading from "../ui/Heading";
import PagedList from "../shell/PagedList";
import Stepper from "../ui/Stepper";
import CategoryBars from "./CategoryBars";
import DeletePurchaseDialog from "./DeletePurchaseDialog";
import MonthTotals from "./MonthTotals";
import PurchaseDialog from "./PurchaseDialog";
import PurchaseRow from "./PurchaseRow";

const SpendingMonth = () => {
  const pro = useOverview("pro");
  const today = useOverview("today");
  const { currency } = useOverview("settings");
  const categoryId = otherCategory(useOverview("categories")).id;
  // Null follows the current month, past midnight too.
  const [chosen, setChosen] = useState(null);
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);
  const month = chosen ?? monthOf(today);
  const summary = useQuery(readSpending, { month, currency });
  const { rows, loadMore } = usePagedQuery(readOutsidePurchases, { month });

  const show = (next) => setChosen(next === monthOf(today) ? null : next);
  const add = () => {
    const date = month < monthOf(today) ? `${month}-01` : today;
    setEditing({ title: "", currency, categoryId, date });
  };

  const header = (
    <>
      <Stepper
        value={month}
        name={monthName}
        previous={{ label: t("spending.previous"), to: addMonths(month, -1) }}
        next={{ label: t("spending.next"), to: addMonths(month, 1) }}
        onMove={show}
      />
      <UpgradeCard reason="spending" message={t("spending.readOnly")} />
      {summary && (
        <>
          <MonthTotals month={month} summary={summary} />
          {pro && (
            <Button
              icon="add"
              label={t("spending.outside.add")}
              onPress={add}
            />
          )}
          <CategoryBars summary={summary} />
          {rows?.length > 0 && (
            <Heading variant="small" weight="semibold" tone="muted">
              {t("spending.outside.title")}
            </Heading>
          )}
        </>
      )}
    </>
  );

  return (
    <Screen tab fixed title={t("spending.title")}>
      <PagedList
        rows={summary && rows}
        loadMore={loadMore}
        header={header}
        empty={
          summary?.spent.count === 0 ? (
            <EmptyState
              icon="wallet-outline"
              title={t("spending.empty.title")}
              hint={t("spending.empty.hint")}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <PurchaseRow
            purchase={item}
            onEdit={setEditing}
            onDelete={setDeleting}
          />
        )}
      />
      {editing && (
        <PurchaseDialog
          purchase={editing}
          onSaved={({ date }) => show(monthOf(date))}
          onDismiss={() => setEditing(null)}
        />
      )}
      {deleting && (
        <DeletePurchaseDialog
          purchase={deleting}
          onDismiss={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
};

export default SpendingMonth;
