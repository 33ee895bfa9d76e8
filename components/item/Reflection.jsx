import { useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import Card from "../ui/Card";
import Field from "../ui/Field";
import Heading from "../ui/Heading";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import NoteQuote from "./NoteQuote";
import useNote from "./useNote";
import { untilDue } from "./when";

/**
 * The reflection question and its note. With `quoted`, a note that is already there is a
 * quotation until it is tapped. Give it the item's id as `key`.
 */
const Reflection = ({ item, quoted }) => {
  const note = useNote(item);
  const today = useOverview("today");
  // The box that is being typed in never turns into a quotation.
  const [editing, setEditing] = useState(null);
  const isQuote = quoted && !editing && note.text === item.reflectionNote;

  const change = (text) => {
    setEditing(editing ?? "typed");
    note.change(text);
  };

  return (
    <Card>
      <Heading
        variant={isQuote ? "small" : "body"}
        weight={isQuote ? "regular" : "semibold"}
        tone={isQuote ? "muted" : "ink"}
      >
        {item.reflectionQuestion}
      </Heading>
      {isQuote ? (
        <Touchable
          hint={t("item.editNote")}
          onPress={() => setEditing("tapped")}
          style={styles.quote}
        >
          <NoteQuote item={item} lines={4} />
          <Icon name="pencil" size={16} />
        </Touchable>
      ) : (
        <Field
          multiline
          hideLabel
          autoFocus={editing === "tapped"}
          label={t("item.note")}
          placeholder={
            item.state === "waiting"
              ? untilDue("item.notePlaceholder", item, today)
              : t("item.notePlaceholder.plain")
          }
          value={note.text}
          error={
            note.excess > 0 && t("item.noteTooLong", { count: note.excess })
          }
          onChangeText={change}
          onBlur={note.finish}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  quote: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: 8,
  },
});

export default Reflection;
