import { useFormikContext } from "formik";
import union from "lodash/union";
import { WAIT_PRESET_DAYS } from "../../rules/item";
import { CUSTOM_WAIT } from "../../rules/itemForm";
import { waitLength } from "../../services/format";
import { DAY_MINUTES } from "../../utils/dates";
import { t } from "../../utils/i18n";
import Choices from "../ui/Choices";
import FormField from "../ui/FormField";

const PRESETS = WAIT_PRESET_DAYS.map((days) => days * DAY_MINUTES);

/** The Formik values `wait` and `customDays`. The wait that the form opened with stays on offer. */
const WaitField = ({ label = t("form.wait") }) => {
  const { values, initialValues, setFieldValue } = useFormikContext();
  const own = initialValues.wait;
  const presetLabels = PRESETS.map(waitLength);
  const labelOf = (minutes) =>
    !PRESETS.includes(minutes) && presetLabels.includes(waitLength(minutes))
      ? t("form.currentWait")
      : waitLength(minutes);

  const options = union(PRESETS, [own])
    .sort((a, b) => a - b)
    .map((minutes) => ({ value: minutes, label: labelOf(minutes) }));

  return (
    <>
      <Choices
        label={label}
        options={[
          ...options,
          { value: CUSTOM_WAIT, label: t("form.customWait") },
        ]}
        value={values.wait}
        onChange={(wait) => setFieldValue("wait", wait)}
      />
      {values.wait === CUSTOM_WAIT && (
        <FormField
          name="customDays"
          label={t("form.customDays")}
          inputMode="numeric"
          autoFocus
        />
      )}
    </>
  );
};

export default WaitField;
