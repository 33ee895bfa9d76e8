import { MAX_TITLE_LENGTH } from "../../rules/item";
import { t } from "../../utils/i18n";
import Choices from "../ui/Choices";
import Field from "../ui/Field";

const HistoryFilters = ({ filters, onChange }) => (
  <>
    <Field
      hideLabel
      label={t("stash.search")}
      placeholder={t("stash.search")}
      inputMode="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      maxLength={2 * MAX_TITLE_LENGTH}
      value={filters.search}
      onChangeText={(search) => onChange({ ...filters, search })}
    />
    <Choices
      hideLabel
      label={t("stash.outcome")}
      options={[null, "skipped", "bought"].map((value) => ({
        value,
        label: t(`stash.outcomes.${value ?? "all"}`),
      }))}
      value={filters.outcome}
      onChange={(outcome) => onChange({ ...filters, outcome })}
    />
  </>
);

export default HistoryFilters;
