import { FREE_LIMIT } from "../../rules/tier";
import { readReady } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import { goHome, openScreen } from "../shell/routes";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";

const LimitDialog = ({ onDismiss }) => {
  const [ready] = useQuery(readReady, { limit: 1 }) ?? [];
  const leave = (next) => {
    onDismiss();
    next();
  };
  return (
    <Dialog
      title={t("form.limit.title")}
      message={t("form.limit.message", { limit: FREE_LIMIT })}
      onDismiss={onDismiss}
    >
      {ready && (
        <Button
          label={t("form.limit.decide")}
          onPress={() => leave(() => openScreen("Decide", { id: ready.id }))}
        />
      )}
      <Button
        kind="text"
        label={t("common.done")}
        onPress={() => leave(goHome)}
      />
    </Dialog>
  );
};

export default LimitDialog;
