import { hasRoom } from "../../rules/tier";
import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import useOverview from "../store/useOverview";
import Chip from "../ui/Chip";
import Inline from "../ui/Inline";
import DraftRow from "./DraftRow";

/** Counts the regret prompts and the drafts, and offers the oldest draft when a slot is free. */
const LooseEnds = ({ onShowPrompts }) => {
  const { active, prompts } = useOverview("counts");
  const drafts = useOverview("drafts");
  const canStart = hasRoom(useOverview("pro"), active) && drafts.length > 0;
  if (prompts + drafts.length === 0) return null;
  return (
    <>
      <Inline>
        {prompts > 0 && (
          <Chip
            icon="time-outline"
            label={t("stash.prompts", { count: prompts })}
            onPress={onShowPrompts}
          />
        )}
        {drafts.length > 0 && (
          <Chip
            icon="document-outline"
            label={t("stash.drafts.count", { count: drafts.length })}
            onPress={() => openScreen("Drafts")}
          />
        )}
      </Inline>
      {canStart && <DraftRow canStart draft={drafts[0]} />}
    </>
  );
};

export default LooseEnds;
