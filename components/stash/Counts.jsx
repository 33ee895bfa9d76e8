import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import useOverview from "../store/useOverview";
import Chip from "../ui/Chip";

/** Chips that count the regret prompts and the drafts, and lead to them. */
const Counts = ({ prompts, onShowPrompts }) => {
  const drafts = useOverview("drafts").length;
  return (
    <>
      {prompts > 0 && (
        <Chip
          icon="time-outline"
          label={t("stash.prompts", { count: prompts })}
          onPress={onShowPrompts}
        />
      )}
      {drafts > 0 && (
        <Chip
          icon="document-outline"
          label={t("stash.drafts.count", { count: drafts })}
          onPress={() => openScreen("Drafts")}
        />
      )}
    </>
  );
};

export default Counts;
