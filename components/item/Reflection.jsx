import throttle from "lodash/throttle";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { MAX_NOTE_LENGTH } from "../../rules/item";
import { saveNote } from "../../services/commands/answers";
import { t } from "../../utils/i18n";
import { lengthOf } from "../../utils/text";
import { attempt } from "../store/notices";
import Card from "../ui/Card";
import Field from "../ui/Field";
import Heading from "../ui/Heading";

const SAVE_EVERY_MS = 200;

/** The reflection question and its note, which saves as it is typed. Give it the item's id as `key`. */
const Reflection = ({ item }) => {
  // Typed text stays here until the database has it. After that the stored note shows, so an
  // edit on another screen appears too.
  const [typed, setTyped] = useState(null);
  const save = useMemo(
    () => throttle((text) => attempt(saveNote(item.id, text)), SAVE_EVERY_MS),
    [item.id],
  );

  useEffect(() => {
    const leaving = AppState.addEventListener("change", save.flush);
    return () => {
      leaving.remove();
      save.flush();
    };
  }, [save]);

  const stored = item.reflectionNote ?? "";
  const [lastStored, setLastStored] = useState(stored);
  if (stored !== lastStored) {
    setLastStored(stored);
    if (typed === stored) setTyped(null);
  }

  const note = typed ?? stored;
  const excess = lengthOf(note) - MAX_NOTE_LENGTH;
  const change = (text) => {
    setTyped(text);
    save(Array.from(text).slice(0, MAX_NOTE_LENGTH).join(""));
  };

  return (
    <Card>
      <Heading variant="body" weight="semibold">
        {item.reflectionQuestion}
      </Heading>
      <Field
        multiline
        hideLabel
        label={t("item.note")}
        placeholder={t("item.notePlaceholder")}
        value={note}
        error={excess > 0 && t("item.noteTooLong", { count: excess })}
        onChangeText={change}
        onBlur={() => save.flush()}
      />
    </Card>
  );
};

export default Reflection;
