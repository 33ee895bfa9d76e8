import { useFormikContext } from "formik";
import union from "lodash/union";
import { useState } from "react";
import { WAIT_PRESET_DAYS } from "../../rules/item";
import { CUSTOM_WAIT } from "../../rules/forms/wait";
import { canChooseWait, SHORT_WAITS } from "../../rules/tier";
import { waitLength } from "../../services/wording/format";
import { DAY_MINUTES } from "../../utils/dates";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Choices from "../ui/Choices";
import FormField from "../ui/FormField";

const DAY_PRESETS = WAIT_PRESET_DAYS.map((days) => days * DAY_MINUTES);

/**
 * The Formik values `wait` and `customDays`. The wait that the form opened with stays on offer.
 * `withShort` adds the short waits for Pro. `compact` fits the days on one line, until Custom is chosen.
 */
const WaitField = ({ label = t("form.wait"), withShort, compact }) => {
  const { values, setFieldValue } = useFormikContext();
  const pro = useOverview("pro");
  const [own] = useState(values.wait);
  const isCustom = values.wait === CUSTOM_WAIT;
  const isBrief = compact && !isCustom;
  const presets =
    withShort && pro && !isBrief
      ? [...SHORT_WAITS, ...DAY_PRESETS]
      : DAY_PRESETS;
  const labelOf = (minutes) => {
    const length = waitLength(minutes);
    const readsLikeAPreset =
      !presets.includes(minutes) && presets.map(waitLength).includes(length);
    return readsLikeAPreset ? t("form.currentWait") : length;
  };
  // The first chip and the chosen one name the unit for the rest.
  const textOf = (minutes) =>
    isBrief && minutes !== values.wait && DAY_PRESETS.indexOf(minutes) > 0
      ? t("form.briefDays", { count: minutes / DAY_MINUTES })
      : undefined;

  const options = union(presets, [own, values.wait])
    .filter((wait) => wait !== CUSTOM_WAIT)
    .sort((a, b) => a - b)
    .map((minutes) => ({
      value: minutes,
      label: labelOf(minutes),
      text: textOf(minutes),
      disabled: minutes !== own && !canChooseWait(pro, minutes),
    }));

  return (
    <>
      <Choices
        label={label}
        options={[
          ...options,
          {
            value: CUSTOM_WAIT,
            label: t("form.customWait"),
            text: isBrief ? t("form.briefCustom") : undefined,
          },
        ]}
        value={values.wait}
        onChange={(wait) => setFieldValue("wait", wait)}
      />
      {isCustom && (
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
