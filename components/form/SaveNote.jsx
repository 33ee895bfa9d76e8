import { toItemFields } from "../../rules/forms/item";
import { saveEffect } from "../../rules/forms/saveEffect";
import { MAX_WAIT_DAYS } from "../../rules/item";
import { hasRoom } from "../../rules/tier";
import { deviceLocale } from "../../services/device/locale";
import {
  priceLabel,
  shortDay,
  timeOfDay,
  weekdayName,
} from "../../services/wording/format";
import { DAY_MS, localDay, localMinute } from "../../utils/dates";
import { t } from "../../utils/i18n";
import useNow from "../store/useNow";
import useOverview from "../store/useOverview";
import Note from "../ui/Note";
import Text from "../ui/Text";

const WEEK_MS = 7 * DAY_MS;

const dueSentence = ({ dueAt, isQuiet }, now) => {
  const [day, today] = [dueAt, now].map(localDay);
  const isThisWeek = Date.parse(day) - Date.parse(today) < WEEK_MS;
  const when = day === today ? "today" : "later";
  return t(`form.${isQuiet ? "dueQuietly" : "due"}.${when}`, {
    day: isThisWeek ? weekdayName(day) : shortDay(day),
    time: timeOfDay(localMinute(dueAt)),
  });
};

/** What Save will do: when the wait will end, and any change that the user may not expect. */
const SaveNote = ({ editor: { form, item }, warningsOnly }) => {
  const now = useNow();
  const fields = toItemFields(form.values, deviceLocale());
  const { warning, due } = saveEffect(item, fields, {
    now,
    settings: useOverview("settings"),
    hasRoom: hasRoom(useOverview("pro"), useOverview("counts").active),
  });
  return (
    <>
      {warning && (
        <Note role="status" tone="amber">
          {t(`form.effects.${warning}`, {
            max: MAX_WAIT_DAYS,
            before: priceLabel(item),
            after: priceLabel(fields),
          })}
        </Note>
      )}
      {due && !warningsOnly && (
        <Text variant="small" tone="muted">
          {dueSentence(due, now)}
        </Text>
      )}
    </>
  );
};

export default SaveNote;
