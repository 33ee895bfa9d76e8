import { useRef } from "react";
import { isQuiet } from "../../rules/weekly";
import { shareText } from "../../services/device/shareText";
import { t } from "../../utils/i18n";
import { attempt, showNotice } from "../store/notices";
import { noteArrival } from "../ui/arrivals";
import IconButton from "../ui/IconButton";
import { weekAsText } from "./wording";

const ShareButton = ({ summary }) => {
  // The system refuses a second share while its sheet is up, and that is no failure.
  const isSharing = useRef(false);

  const share = async () => {
    if (isSharing.current) return;
    isSharing.current = true;
    // Android answers before its sheet has appeared.
    noteArrival();
    const result = await attempt(
      shareText(weekAsText(summary)),
      t("weekly.share.failed"),
    );
    isSharing.current = false;
    if (result?.value === "copied") showNotice(t("weekly.share.copied"));
  };

  return (
    <IconButton
      icon="share-outline"
      label={t("weekly.share.action")}
      disabled={!summary || isQuiet(summary.totals)}
      onPress={share}
    />
  );
};

export default ShareButton;
