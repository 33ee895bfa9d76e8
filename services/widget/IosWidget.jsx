import { HStack, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

// The "widget" directive turns this function into text that the widget's own process runs.
// It can use its arguments and the imports above, and nothing that needs a Babel helper.
const IosWidget = ({ face, palettes }, environment) => {
  "widget";

  // iOS draws a placeholder with no props while it loads.
  if (!face) {
    return <Spacer modifiers={[containerBackground("clear", "widget")]} />;
  }

  const colors = palettes[environment.colorScheme];

  const line = (text, size, color, weight, lines) =>
    text ? (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(lines),
          minimumScaleFactor(size > 20 ? 0.5 : 0.9),
        ]}
      >
        {text}
      </Text>
    ) : (
      []
    );
  const caption = (text, color) => line(text, 12, color, "medium", 1);
  const column = (children) => (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[frame({ maxWidth: 1000, alignment: "leading" })]}
    >
      {children}
    </VStack>
  );

  const kept = [
    caption(face.keptLabel, colors.muted),
    line(face.kept, 26, colors.green, "bold", 1),
    caption(face.keptOthers, colors.muted),
    <Spacer key="gap" minLength={0} />,
  ];
  const status = caption(
    face.status,
    face.isReady ? colors.green : colors.muted,
  );
  const readyCount = caption(face.readyCount, colors.ink);

  return (
    <HStack
      alignment="top"
      spacing={16}
      modifiers={[
        // From iOS 17 the system adds the margins.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors.card, "widget"),
        accessibilityElement("combine"),
        widgetURL(face.url),
      ]}
    >
      {environment.widgetFamily === "systemSmall"
        ? column([
            kept,
            line(face.title, 14, colors.ink, "semibold", 1),
            status,
            readyCount,
          ])
        : [
            column([kept, readyCount]),
            column([
              caption(face.nextLabel, colors.muted),
              line(face.title, 16, colors.ink, "semibold", 2),
              line(face.price, 14, colors.ink, "regular", 1),
              <Spacer key="gap" minLength={0} />,
              status,
            ]),
          ]}
    </HStack>
  );
};

export default IosWidget;
