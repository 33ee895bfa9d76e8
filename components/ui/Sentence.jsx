import { Text as NativeText } from "react-native";
import Text, { WEIGHTS } from "./Text";
import usePaints from "./usePaints";

/** Text from `tParts`, with its marked parts in bold, and in `boldTone` if given. */
const Sentence = ({ parts, boldTone, ...props }) => {
  const strong = [WEIGHTS.bold, usePaints().ink[boldTone]];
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
