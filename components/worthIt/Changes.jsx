import { View } from "react-native";
import useQuestionWords from "../item/useQuestionWords";
import Note from "../ui/Note";
import { changeLines } from "./wording";

/** What the wait changed, or nothing. */
const Changes = ({ item }) => {
  const lines = changeLines(item, useQuestionWords(item));
  if (lines.length === 0) return null;
  return (
    <View aria-live="polite">
      {lines.map((line) => (
        <Note key={line} icon="swap-horizontal-outline">
          {line}
        </Note>
      ))}
    </View>
  );
};

export default Changes;
