import { nameField } from "../../rules/forms/checks";
import {
  amountSchema,
  readAmount,
  toAmountValues,
} from "../../rules/forms/spending";
import { MAX_NAME_LENGTH } from "../../rules/categories";
import { editGoal, setGoal } from "../../services/commands/goal";
import { deviceLocale } from "../../services/device/locale";
import { shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { tidyLine } from "../../utils/text";
import FormDialog from "../inputs/FormDialog";
import PriceField from "../inputs/PriceField";
import useOverview from "../store/useOverview";
import FormField from "../ui/FormField";
import Note from "../ui/Note";

/** Edits `goal`, or without one sets a new goal that starts from zero. */
const GoalDialog = ({ goal, onDismiss }) => {
  const locale = deviceLocale();
  const { currency, goalSetOn } = useOverview("settings");
  const save = goal ? editGoal : setGoal;

  return (
    <FormDialog
      title={t(goal ? "kept.goal.edit" : "kept.goal.set")}
      initialValues={{
        name: goal?.name ?? "",
        ...toAmountValues(goal ?? { currency }, locale),
      }}
      schema={amountSchema(locale).shape({
        name: nameField(MAX_NAME_LENGTH),
      })}
      onSave={(values) =>
        save({ name: tidyLine(values.name), ...readAmount(values, locale) })
      }
      removal={
        goal && { label: t("kept.goal.remove"), onPress: () => setGoal(null) }
      }
      onDismiss={onDismiss}
    >
      <FormField name="name" label={t("kept.goal.name")} autoFocus={!goal} />
      <PriceField label={t("kept.goal.amount")} />
      <Note>
        {goal
          ? t("kept.goal.keepsStart", { day: shortDay(goalSetOn) })
          : t("kept.goal.startsNow")}
      </Note>
    </FormDialog>
  );
};

export default GoalDialog;
