import { openLink } from "../../services/device/openLink";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import Button from "../ui/Button";

export const openItemLink = (item) =>
  attempt(openLink(item.sourceUrl), t("item.linkFailed"));

const OpenLinkButton = ({ item, ...props }) =>
  item.sourceUrl && (
    <Button
      kind="text"
      icon="open-outline"
      label={t("item.openLink")}
      onPress={() => openItemLink(item)}
      {...props}
    />
  );

export default OpenLinkButton;
