import { useIsFocused } from "expo-router";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, GUTTER, RADIUS } from "../Theme";
import Heading from "./Heading";
import Text from "./Text";

/** Open while it is rendered. With `fixed`, the children do their own scrolling. */
const Dialog = ({ title, message, onDismiss, fixed, children }) => {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  // A share, a reminder or the widget can open another screen, which a modal would cover.
  const isInFront = useIsFocused();
  const content = (
    <View style={[styles.content, fixed && styles.fill]}>
      <Heading variant="title">{title}</Heading>
      {message && <Text tone="muted">{message}</Text>}
      {children}
    </View>
  );
  return (
    <Modal
      visible={isInFront}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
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
          {fixed ? (
            content
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              {content}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GUTTER,
    backgroundColor: "rgba(0, 0, 0, 0.55)",
  },
  dialog: {
    width: "100%",
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS.dialog,
  },
  tall: { height: 600 },
  content: { padding: 20, gap: GAP },
  fill: { flex: 1 },
});

export default Dialog;
