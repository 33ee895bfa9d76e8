import { priceLabel } from "../../services/wording/format";
import Text from "../ui/Text";

// A longer amount is set smaller, or a narrow phone would break it between digits.
const LONG_AMOUNT = 12;

const Price = ({ item, variant = "title" }) =>
  item.priceMinor === null ? (
    <Text tone="muted">{priceLabel(item)}</Text>
  ) : (
    <Text
      variant={priceLabel(item).length > LONG_AMOUNT ? "body" : variant}
      weight="bold"
      amount
    >
      {priceLabel(item)}
    </Text>
  );

export default Price;
