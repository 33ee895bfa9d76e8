import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { startDraft } from "../../services/commands/items";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import Note from "../ui/Note";
import { followSave } from "./followSave";

/**
 * The `draft` that the limit just refused. Buying Pro stashes it, and leads on to its questions
 * unless the form `isInUse` for the next thing.
 */
const KeptDraft = ({ draft: { id, title }, isInUse }) => {
  const pro = useOverview("pro");
  const [isStarted, setStarted] = useState(false);
  const [wasUsed, setUsed] = useState(false);
  if (isInUse && !wasUsed) setUsed(true);

  useEffect(() => {
    if (pro) attempt(startDraft(id)).then((done) => setStarted(Boolean(done)));
  }, [pro, id]);

  useFocusEffect(
    useCallback(() => {
      if (isStarted && !wasUsed) followSave({ id }, { justSaved: "1" });
    }, [id, isStarted, wasUsed]),
  );

  return (
    <Note role="status" icon="checkmark-circle-outline" tone="ink">
      {t(isStarted ? "form.limit.started" : "form.limit.kept", { name: title })}
    </Note>
  );
};

export default KeptDraft;
