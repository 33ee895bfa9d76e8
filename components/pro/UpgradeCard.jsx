import { t } from "../../utils/i18n";
import { openPaywall } from "../shell/routes";
import usePlan from "../store/usePlan";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Note from "../ui/Note";
import ConfirmPro from "./ConfirmPro";

/** Says why a screen is read-only, with the way to the Paywall. Pro sees nothing. */
const UpgradeCard = ({ reason, message }) => {
  const { pro, lapsed, unconfirmed } = usePlan();
  if (pro) return null;
  if (unconfirmed) {
    return (
      <Card>
        <Heading variant="title">{t("pro.status.unconfirmed")}</Heading>
        <ConfirmPro />
      </Card>
    );
  }
  return (
    <Card>
      <Note icon="lock-closed-outline">{message}</Note>
      <Button
        label={t(lapsed ? "pro.renew" : "pro.upgrade")}
        onPress={() => openPaywall(reason)}
      />
    </Card>
  );
};

export default UpgradeCard;
