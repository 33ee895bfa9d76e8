import { useEffect, useRef } from "react";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import { announce } from "../ui/platform";
import { undoKey } from "./useOpenUndos";

/** Tells screen readers of each Undo once, however many screens its toast then follows. */
const UndoAnnouncer = () => {
  const undos = useOverview("undos");
  const told = useRef([]);
  useEffect(() => {
    for (const undo of undos) {
      if (told.current.includes(undoKey(undo))) continue;
      announce(t(`ui.undo.announcement.${undo.state}`, { name: undo.title }));
    }
    told.current = undos.map(undoKey);
  }, [undos]);
  return null;
};

export default UndoAnnouncer;
