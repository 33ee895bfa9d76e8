import { useIsFocused } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import clock from "../../services/device/clock";
import { clearNotice, NOTICE_MS, useNotices } from "../store/notices";
import { COLUMN, GUTTER } from "../Theme";
import Later from "../ui/Later";
import Toast from "../ui/Toast";
import useArrival from "../ui/useArrival";
import UndoToast from "./UndoToast";
import useOpenUndos, { swipeAway } from "./useOpenUndos";

const NoticeToast = ({ message, endsAt }) => {
  const [msLeft] = useState(() => endsAt - clock.now());
  return (
    <Toast
      message={message}
      msLeft={msLeft}
      msTotal={NOTICE_MS}
      onDismiss={clearNotice}
    />
  );
};

/**
 * Takes its own room in the layout, so a toast never covers a control. Only the latest Undo shows.
 * An earlier one keeps its time, and shows again if the latest is used.
 */
const Toasts = ({ clearance = 0 }) => {
  const notice = useNotices((state) => state.notice);
  const undos = useOpenUndos();
  const undo = undos.at(-1);
  useArrival(undo?.itemId);
  if (!useIsFocused() || (!notice && !undo)) return null;
  return (
    <View style={[COLUMN, styles.toasts, { marginBottom: clearance }]}>
      {notice && <NoticeToast key={notice.endsAt} {...notice} />}
      {undo && (
        <Later key={undo.itemId}>
          <UndoToast undo={undo} onDismiss={() => swipeAway(undos)} />
        </Later>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toasts: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 },
});

export default Toasts;
