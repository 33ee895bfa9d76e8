import { openLink } from "../../services/device/openLink";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import Button from "../ui/Button";

const OpenLinkButton = ({ item, kind = "text", ...props }) =>
  item.sourceUrl && (
    <Button
      kind={kind}
      icon="open-outline"
      label={t("item.openLink")}
      onPress={() => attempt(openLink(item.sourceUrl), t("item.linkFailed"))}
      {...props}
    />
  );

export default OpenLinkButton;
