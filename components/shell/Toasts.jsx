import { useIsFocused } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import clock from "../../services/device/clock";
import UndoToast from "./UndoToast";
import useOpenUndos from "./useOpenUndos";
import { clearNotice, NOTICE_MS, useNotices } from "../store/notices";
import { COLUMN, GUTTER } from "../Theme";
import Toast from "../ui/Toast";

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

/** Takes its own room in the layout, so a toast never covers a control. */
const Toasts = ({ clearance = 0 }) => {
  const notice = useNotices((state) => state.notice);
  const undos = useOpenUndos();
  if (!useIsFocused() || (!notice && undos.length === 0)) return null;
  return (
    <View style={[COLUMN, styles.toasts, { marginBottom: clearance }]}>
      {notice && <NoticeToast key={notice.endsAt} {...notice} />}
      {undos.map((undo, index) => (
        <UndoToast key={undo.itemId} undo={undo} row={undos.length - index} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  toasts: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 },
});

export default Toasts;
