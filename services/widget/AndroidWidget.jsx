import { FlexWidget, TextWidget } from "react-native-android-widget";
import { joinList } from "../wording/format";

const MEDIUM_WIDTH = 250;

// The library calls these as plain functions: no hooks, no fragments, and none may return null.
const line = (text, style, maxLines = 1) =>
  text && (
    <TextWidget
      text={text}
      style={style}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
    />
  );

// The widget is drawn as one picture, so a screen reader has only this to go on.
const speak = ({ keptLabel, kept, keptOthers, title, status, readyCount }) =>
  joinList([keptLabel, kept, keptOthers, title, status, readyCount]);

const Column = ({ children }) => (
  <FlexWidget style={styles.column}>{children}</FlexWidget>
);

const Gap = () => <FlexWidget style={styles.gap} />;

const AndroidWidget = ({ face, colors, width }) => {
  const caption = (text, color) => line(text, { ...styles.caption, color });
  const title = (lines) =>
    line(face.title, { ...styles.title, color: colors.ink }, lines);

  const keptLabel = caption(face.keptLabel, colors.muted);
  const kept = line(face.kept, { ...styles.figure, color: colors.green });
  const keptOthers = caption(face.keptOthers, colors.muted);
  const status = caption(
    face.status,
    face.isReady ? colors.green : colors.muted,
  );
  const readyCount = caption(face.readyCount, colors.ink);
  const isMedium = width >= MEDIUM_WIDTH;

  return (
    <FlexWidget
      style={{ ...styles.card, backgroundColor: colors.card }}
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.url }}
      accessibilityLabel={speak(face)}
    >
      <Column>
        {keptLabel}
        {kept}
        {keptOthers}
        <Gap />
        {!isMedium && title(1)}
        {!isMedium && status}
        {readyCount}
      </Column>
      {isMedium && (
        <Column>
          {caption(face.nextLabel, colors.muted)}
          {title(2)}
          {caption(face.price, colors.ink)}
          <Gap />
          {status}
        </Column>
      )}
    </FlexWidget>
  );
};

const styles = {
  card: {
    width: "match_parent",
    height: "match_parent",
    flexDirection: "row",
    paddingHorizontal: 6,
    paddingVertical: 12,
    borderRadius: 16,
  },
  column: { flex: 1, width: 0, height: "match_parent", paddingHorizontal: 8 },
  gap: { flex: 1 },
  caption: { fontSize: 12, fontWeight: "500" },
  title: { fontSize: 14, fontWeight: "600" },
  // Android shrinks text to fit only inside a fixed box.
  figure: {
    width: "match_parent",
    height: 30,
    fontSize: 22,
    fontWeight: "700",
    adjustsFontSizeToFit: true,
  },
};

export default AndroidWidget;
