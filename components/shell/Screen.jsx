import { useIsFocused } from "expo-router";
import { useLayoutEffect } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../utils/i18n";
import { COLUMN, GAP, GUTTER, TWO_COLUMNS } from "../Theme";
import { noteArrival } from "../ui/arrivals";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import { keyboardScroll } from "../ui/platform";
import Scroller from "../ui/Scroller";
import Sheet from "../ui/Sheet";
import useIsWide from "../ui/useIsWide";
import { goBack } from "./routes";
import Toasts from "./Toasts";

const LEAVE_ICONS = { back: "chevron-back", close: "close" };

// Apart from `Screen`, so that a change of focus doesn't draw the frame again.
const Arrival = () => {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused) noteArrival();
  }, [isFocused]);
  return null;
};

/**
 * Every screen's frame: header, a centred scrolling column, toasts and a footer of buttons.
 * `leave` is "back", "close" or null, and a `tab` has the tab bar under it. With `fixed`, the
 * children do their own scrolling. `wide` makes room for `Columns`, and a `sheet` is only as tall
 * as its content.
 */
const Screen = ({
  title,
  tab,
  sheet,
  leave = tab ? null : sheet ? "close" : "back",
  onLeave = goBack,
  right,
  fixed,
  wide,
  scrollRef,
  footer,
  onFooterLayout,
  toastClearance,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide() && wide;

  const body = (
    <>
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <Scroller
          ref={scrollRef}
          keyboardDismissMode="interactive"
          style={sheet && styles.compact}
          contentContainerStyle={[
            isWide ? TWO_COLUMNS : COLUMN,
            styles.content,
            sheet && styles.sheetContent,
          ]}
          {...keyboardScroll}
        >
          {children}
        </Scroller>
      )}
      <Toasts clearance={toastClearance} />
      <View
        style={[
          { paddingBottom: tab ? 0 : insets.bottom },
          footer && { backgroundColor: colors.card },
        ]}
      >
        {footer && (
          <View onLayout={onFooterLayout} style={[COLUMN, styles.footer]}>
            {footer}
          </View>
        )}
      </View>
    </>
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: sheet ? colors.scrim : colors.page,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Arrival />
      <Header
        title={title}
        wide={isWide}
        onScrim={sheet}
        left={
          leave && (
            <IconButton
              icon={LEAVE_ICONS[leave]}
              tone={sheet ? "onScrim" : "ink"}
              label={t(`common.${leave}`)}
              onPress={() => onLeave()}
            />
          )
        }
        right={right}
      />
      {sheet ? <Sheet onDismiss={onLeave}>{body}</Sheet> : body}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  compact: { flexGrow: 0 },
  content: { flexGrow: 1, padding: GUTTER, gap: GAP },
  sheetContent: { paddingTop: 4, paddingBottom: 0 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: 8 },
});

export default Screen;
