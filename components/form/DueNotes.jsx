import { useFormikContext } from "formik";
import { suggestLongerWait, withWait } from "../../rules/item";
import { readPrice } from "../../rules/forms/price";
import { readWait } from "../../rules/forms/wait";
import { dayAndTime } from "../../services/wording/format";
import { deviceLocale } from "../../services/device/locale";
import { toIso } from "../../utils/dates";
import { t } from "../../utils/i18n";
import useNow from "../store/useNow";
import Note from "../ui/Note";

/** When the chosen wait ends, counted from `stashedAt` or from now, and a hint for dearer items. */
const DueNotes = ({ stashedAt }) => {
  const { values } = useFormikContext();
  const now = useNow();
  const cooldownMinutes = readWait(values);
  if (!cooldownMinutes) return null;

  const { dueAt, state } = withWait(
    stashedAt ?? toIso(now),
    cooldownMinutes,
    now,
  );
  const count = suggestLongerWait({
    ...readPrice(values, deviceLocale()),
    cooldownMinutes,
  });
  return (
    <>
      <Note icon="alarm-outline">
        {t(state === "ready" ? "form.dueAtOnce" : "form.due", {
          time: dayAndTime(dueAt),
        })}
      </Note>
      {count && (
        <Note icon="bulb-outline">{t("form.longerWait", { count })}</Note>
      )}
    </>
  );
};

export default DueNotes;
