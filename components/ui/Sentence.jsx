import { Text as NativeText } from "react-native";
import { useTheme } from "react-native-paper";
import { FONTS } from "../Theme";
import Text from "./Text";

/** Text from `tParts`, with its marked parts in bold, and in `boldTone` if given. */
const Sentence = ({ parts, boldTone, ...props }) => {
  const { colors } = useTheme();
  const strong = [
    { fontFamily: FONTS.bold },
    boldTone && { color: colors[boldTone] },
  ];
  return (
    <Text {...props}>
      {parts.map(({ text, bold }, index) =>
        bold ? (
          <NativeText key={index} style={strong}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
};

export default Sentence;
