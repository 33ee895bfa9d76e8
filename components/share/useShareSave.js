import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { followSave } from "../form/followSave";
import useStash from "../form/useStash";

// For each open sheet, oldest first, a ref to the function that keeps it as a draft.
const openSheets = new Set();

/**
 * The ways in which a sheet is saved: `save`, and `keepAll` for leaving a full stash. Each share has
 * a sheet of its own, and leaving closes them all, so those behind this one are kept too.
 */
const useShareSave = (editor) => {
  const { item, form, submit } = editor;
  const { stash, answer, dialog } = useStash(item);
  const [isKept, setKept] = useState(false);

  const save = () =>
    submit(async (fields) => {
      const saved = await stash(fields);
      if (saved?.outcome === "draft") setKept(true);
      // No `justSaved`: a share may have opened over another form, so its questions lead back there.
      else if (saved) followSave(saved);
      return saved?.id;
    });

  const keep = ({ isBehind }) => {
    // A sheet behind can't ask, and loses nothing by taking its link for another thing.
    if (isBehind) answer("another");
    const answerFor = ({ kind }) => {
      if (kind === "draft" && !form.dirty) return "leave";
      return isBehind ? "another" : undefined;
    };
    return submit(
      async (fields) => {
        const saved = fields.title ? await stash(fields, answerFor) : item;
        if (saved) setKept(true);
        return saved?.id;
      },
      { mend: true },
    );
  };

  const keeper = useRef(keep);
  useLayoutEffect(() => {
    keeper.current = keep;
  });
  useEffect(() => {
    openSheets.add(keeper);
    return () => void openSheets.delete(keeper);
  }, []);

  const keepAll = async () => {
    for (const sheet of openSheets) {
      if (!(await sheet.current({ isBehind: sheet !== keeper }))) return false;
    }
    return true;
  };

  return { save, keepAll, isKept, dialog };
};

export default useShareSave;
