import { useRef } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../utils/i18n";
import { COLUMN, GAP, GUTTER } from "../Theme";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import { keyboardScroll, revealFocusedField } from "../ui/platform";
import { goBack } from "./routes";
import Toasts from "./Toasts";

const LEAVE_ICONS = { back: "chevron-back", close: "close" };

/**
 * Every screen's frame: header, a centred scrolling column, toasts and a footer of buttons.
 * `leave` is "back", "close" or null, and a `tab` has the tab bar under it.
 * With `fixed`, the children do their own scrolling.
 */
const Screen = ({
  title,
  tab,
  leave = tab ? null : "back",
  onLeave = goBack,
  right,
  fixed,
  scrollRef,
  footer,
  onFooterLayout,
  toastClearance,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ownScrollRef = useRef(null);
  const scroller = scrollRef ?? ownScrollRef;
  const bottom = tab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Header
        title={title}
        left={
          leave && (
            <IconButton
              icon={LEAVE_ICONS[leave]}
              label={t(`common.${leave}`)}
              onPress={() => onLeave()}
            />
          )
        }
        right={right}
      />
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          onLayout={({ nativeEvent }) =>
            revealFocusedField(scroller.current, nativeEvent.layout.height)
          }
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[COLUMN, styles.content]}
          {...keyboardScroll}
        >
          {children}
        </ScrollView>
      )}
      <Toasts clearance={toastClearance} />
      <View
        style={[
          { paddingBottom: bottom },
          footer && { backgroundColor: colors.card },
        ]}
      >
        {footer && (
          <View onLayout={onFooterLayout} style={[COLUMN, styles.footer]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER, gap: GAP },
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: 8 },
});

export default Screen;
