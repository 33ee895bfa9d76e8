import { useFocusEffect } from "expo-router";
import throttle from "lodash/throttle";
import { useCallback, useMemo } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { MAX_NOTE_LENGTH } from "../../rules/item";
import { saveNote, saveNoteSoFar } from "../../services/commands/answers";
import report from "../../services/device/report";
import { t } from "../../utils/i18n";
import { lengthOf } from "../../utils/text";
import { showNotice } from "../store/notices";

const SAVE_EVERY_MS = 400;
const RETRY_MS = 3000;

// Typed text by item id, until the screens have it from the database. Every box shares it, so
// none can write an older text over a newer one, and a failed save outlives its screen.
const useTyped = create(() => ({}));
const setTyped = (id, text) => useTyped.setState({ [id]: text });
const retries = new Map();

const excessOf = (text) => lengthOf(text) - MAX_NOTE_LENGTH;

const write = async (save, id) => {
  const text = useTyped.getState()[id];
  if (text === undefined) return;
  try {
    await save(id, text);
  } catch (error) {
    if (!retries.has(id)) {
      report(error);
      showNotice(t("item.noteFailed"));
    }
    clearTimeout(retries.get(id));
    retries.set(
      id,
      setTimeout(() => write(saveNote, id), RETRY_MS),
    );
    return;
  }
  retries.delete(id);
  const isShown = save === saveNote && excessOf(text) <= 0;
  if (isShown && useTyped.getState()[id] === text) setTyped(id, undefined);
};

/** An item's note, which saves as it is typed. `finish` brings the screens into line with it. */
const useNote = ({ id, reflectionNote }) => {
  const text = useTyped((typed) => typed[id]) ?? reflectionNote ?? "";
  const saveSoon = useMemo(
    () => throttle(() => write(saveNoteSoFar, id), SAVE_EVERY_MS),
    [id],
  );
  const finish = useCallback(() => {
    saveSoon.cancel();
    write(saveNote, id);
  }, [id, saveSoon]);

  useFocusEffect(
    useCallback(() => {
      const leaving = AppState.addEventListener("change", finish);
      return () => {
        leaving.remove();
        finish();
      };
    }, [finish]),
  );

  const change = (typed) => {
    setTyped(id, typed);
    saveSoon();
  };

  return { text, excess: excessOf(text), change, finish };
};

export default useNote;
