import { joinSentences, plainText } from "../../utils/i18n";
import { openPattern } from "./links";
import { latestNote, patternIcon, patternParts } from "./wording";

/** A pattern as one line beside an item. `open` shows the buys that it counts. */
const patternFact = (pattern) => {
  const note = latestNote(pattern);
  const parts = joinSentences([
    patternParts(pattern),
    note && [{ text: note }],
  ]);
  return {
    parts,
    text: plainText(parts),
    icon: patternIcon(pattern),
    open: () => openPattern(pattern),
  };
};

export default patternFact;
