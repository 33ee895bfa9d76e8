import { t } from "../../utils/i18n";
import Chip from "../ui/Chip";
import Note from "../ui/Note";
import { changeLine } from "./wording";

/** What a score alone would hide: that it changed, and that the item is not affordable. */
const ScoreNotes = ({ item }) => {
  const change = changeLine(item);
  return (
    <>
      {change && <Chip label={change} />}
      {!item.answers.affordable && (
        <Note icon="alert-circle-outline" tone="amber">
          {t("worthIt.notAffordable")}
        </Note>
      )}
    </>
  );
};

export default ScoreNotes;
