import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import Note from "../ui/Note";
import useStoreCall from "./useStoreCall";

/** Shown in place of an offer to someone who has paid, while the store can't confirm it. */
const ConfirmPro = () => {
  const { isBusy, check } = useStoreCall();
  return (
    <>
      <Note icon="cloud-offline-outline">
        {t("pro.status.unconfirmedDetail")}
      </Note>
      <Button label={t("pro.check")} disabled={isBusy} onPress={check} />
    </>
  );
};

export default ConfirmPro;
