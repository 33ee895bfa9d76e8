import { useWindowDimensions } from "react-native";
import { COLUMN, GUTTER, TWO_COLUMNS } from "../Theme";
import { textSize, useFontScale } from "./platform";
import Text from "./Text";
import useIsWide from "./useIsWide";

const FULL_SIZE = 40;
const DIGIT_WIDTH = 0.62;

/** A headline amount in a card. It shrinks to stay on one line, since a broken number misleads. */
const Figure = ({ children, fitTo = children, ...props }) => {
  const { width } = useWindowDimensions();
  const column = useIsWide()
    ? Math.min(width, TWO_COLUMNS.maxWidth) / 2
    : Math.min(width, COLUMN.maxWidth);
  const room = column - 4 * GUTTER;
  const size = Math.min(
    FULL_SIZE,
    room / (fitTo.length * DIGIT_WIDTH * useFontScale()),
  );
  return (
    <Text
      variant="figure"
      tone="green"
      amount
      style={{ fontSize: textSize(size), lineHeight: textSize(size * 1.2) }}
      {...props}
    >
      {children}
    </Text>
  );
};

export default Figure;
