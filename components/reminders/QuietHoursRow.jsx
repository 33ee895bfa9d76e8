import { useState } from "react";
import { catchUpMinute, QUIET_HOURS } from "../../rules/quietHours";
import { changeSettings } from "../../services/commands/settings";
import { timeOfDay } from "../../services/wording/format";
import { DAY_MINUTES } from "../../utils/dates";
import { t } from "../../utils/i18n";
import FormDialog from "../inputs/FormDialog";
import useOverview from "../store/useOverview";
import Note from "../ui/Note";
import Row from "../ui/Row";
import Stepper from "../ui/Stepper";

const isOff = ({ quietFrom, quietTo }) => quietFrom === quietTo;

const HourStepper = ({ field, form }) => {
  const text = (key, values) =>
    t(`notifications.quiet.${field}.${key}`, values);
  // A day ahead, since a stepper takes zero for no step.
  const minute = form.values[field] + DAY_MINUTES;
  return (
    <Stepper
      value={minute}
      name={(value) => text("name", { time: timeOfDay(value) })}
      previous={{ label: text("earlier"), to: minute - 60 }}
      next={{ label: text("later"), to: minute + 60 }}
      onMove={(value) => form.setFieldValue(field, value % DAY_MINUTES)}
    />
  );
};

const QuietHoursRow = () => {
  const { quietFrom, quietTo } = useOverview("settings");
  const [isOpen, setOpen] = useState(false);
  const hours = { quietFrom, quietTo };
  const title = t("notifications.quiet.title");
  return (
    <>
      <Row
        icon="moon-outline"
        label={title}
        detail={
          isOff(hours)
            ? t("notifications.quiet.off")
            : t("notifications.quiet.span", {
                from: timeOfDay(quietFrom),
                to: timeOfDay(quietTo),
              })
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FormDialog
          title={title}
          initialValues={isOff(hours) ? QUIET_HOURS : hours}
          onSave={changeSettings}
          removal={
            !isOff(hours) && {
              label: t("notifications.quiet.turnOff"),
              onPress: () => changeSettings({ quietFrom: quietTo }),
            }
          }
          onDismiss={() => setOpen(false)}
        >
          {(form) => (
            <>
              <HourStepper field="quietFrom" form={form} />
              <HourStepper field="quietTo" form={form} />
              <Note>
                {isOff(form.values)
                  ? t("notifications.quiet.offHint")
                  : t("notifications.quiet.hint", {
                      time: timeOfDay(catchUpMinute(form.values)),
                    })}
              </Note>
            </>
          )}
        </FormDialog>
      )}
    </>
  );
};

export default QuietHoursRow;
