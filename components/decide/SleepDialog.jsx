import { waitAfterSleep } from "../../rules/decision";
import { sleepOnIt } from "../../services/commands/decisions";
import { dayAndTime } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import NoteQuote from "../item/NoteQuote";
import { attempt } from "../store/notices";
import useNow from "../store/useNow";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";

/** The one offer to sleep on an early buy, with the user's own note. */
const SleepDialog = ({ item, onSlept, onBuy, onDismiss }) => {
  const { dueAt } = waitAfterSleep(item, useNow());
  const sleep = async () => {
    if ((await attempt(sleepOnIt(item.id)))?.value) onSlept();
  };
  // The dialog closes first, or it would hide the message of a failed write.
  const closing = (action) => () => {
    onDismiss();
    action();
  };
  return (
    <Dialog
      title={t("decide.sleep.title")}
      message={t("decide.sleep.message", { time: dayAndTime(dueAt) })}
      actions={
        <>
          <Button
            kind="outline"
            label={t("decide.sleep.buy")}
            onPress={closing(onBuy)}
          />
          <Button label={t("decide.sleep.accept")} onPress={closing(sleep)} />
        </>
      }
      onDismiss={onDismiss}
    >
      {item.reflectionNote && <NoteQuote item={item} />}
    </Dialog>
  );
};

export default SleepDialog;
