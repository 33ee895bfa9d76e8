import { priceOf } from "../../services/format";
import Text from "../ui/Text";

const Price = ({ item, variant = "title" }) =>
  item.priceMinor === null ? (
    <Text tone="muted">{priceOf(item)}</Text>
  ) : (
    <Text variant={variant} weight="bold" amount>
      {priceOf(item)}
    </Text>
  );

export default Price;
