import { t } from "../../utils/i18n";
import { openPaywall } from "../shell/routes";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";

const ProWaitsOffer = () =>
  !useOverview("pro") && (
    <Button
      kind="text"
      icon="lock-closed-outline"
      label={t("pro.waitsOffer")}
      onPress={() => openPaywall("waits")}
    />
  );

export default ProWaitsOffer;
