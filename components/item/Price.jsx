import { priceOf } from "../../services/format";
import Text from "../ui/Text";

// A longer amount is set smaller, or a narrow phone would break it between digits.
const LONG_AMOUNT = 12;

const Price = ({ item, variant = "title" }) =>
  item.priceMinor === null ? (
    <Text tone="muted">{priceOf(item)}</Text>
  ) : (
    <Text
      variant={priceOf(item).length > LONG_AMOUNT ? "body" : variant}
      weight="bold"
      amount
    >
      {priceOf(item)}
    </Text>
  );

export default Price;
