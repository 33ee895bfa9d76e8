import { useIsFocused } from "expo-router";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, GUTTER, RADIUS } from "../Theme";
import Appear from "./Appear";
import Backdrop from "./Backdrop";
import Heading from "./Heading";
import Inline from "./Inline";
import Overlay from "./Overlay";
import Scroller, { NearestScroller } from "./Scroller";
import Text from "./Text";

/**
 * Open while it is rendered. `actions` are its buttons, the main one last.
 * With `fixed`, the children do their own scrolling.
 */
const Dialog = ({ title, message, actions, onDismiss, fixed, children }) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // A share, a reminder or the widget can open another screen, which a modal would cover.
  if (!useIsFocused()) return null;

  const content = (
    <View style={[styles.content, fixed && styles.fill]}>
      <Heading variant="title">{title}</Heading>
      {message && <Text tone="muted">{message}</Text>}
      {children}
      {actions && <Inline style={styles.actions}>{actions}</Inline>}
    </View>
  );
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <Appear rise={0} style={styles.fill}>
        <Backdrop onPress={onDismiss} style={styles.backdrop} />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={styles.centre}
        >
          <View
            style={[
              styles.dialog,
              fixed && styles.tall,
              {
                backgroundColor: colors.card,
                marginTop: top + GUTTER,
                marginBottom: bottom + GUTTER,
              },
            ]}
          >
            <NearestScroller value={null}>
              {fixed ? content : <Scroller>{content}</Scroller>}
            </NearestScroller>
          </View>
        </KeyboardAvoidingView>
      </Appear>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    inset: 0,
    backgroundColor: "rgba(0, 0, 0, 0.55)",
  },
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GUTTER,
  },
  dialog: {
    width: "100%",
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS.dialog,
  },
  tall: { height: 600 },
  content: { padding: 20, gap: GAP },
  actions: { justifyContent: "flex-end", rowGap: 8, paddingTop: 4 },
  fill: { flex: 1 },
});

export default Dialog;
