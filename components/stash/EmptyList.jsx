import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

const EmptyList = ({ list, onShowAll }) => (
  <EmptyState icon="list-outline" title={t("pro.lists.empty", list)}>
    <Button kind="outline" label={t("pro.lists.showAll")} onPress={onShowAll} />
  </EmptyState>
);

export default EmptyList;
