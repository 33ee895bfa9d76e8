import isEqual from "lodash/isEqual";
import { memo } from "react";
import { waitProgress } from "../../rules/item";
import { priceLabel } from "../../services/wording/format";
import { openScreen } from "../shell/routes";
import Bar from "../ui/Bar";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import ScoreChip, { scoreLabel } from "./ScoreChip";
import PhotoCard from "./PhotoCard";
import Price from "./Price";
import { statusOf } from "./status";

/** An item in any list. It opens `screen`. Only a waiting item needs `now`. */
const ItemRow = ({ item, now, screen = "ItemDetail", onLongPress }) => {
  const status = statusOf(item, now);
  const isReady = item.state === "ready";
  return (
    <PhotoCard
      item={item}
      label={[
        item.title,
        priceLabel(item),
        status,
        scoreLabel(item.worthItScore),
      ].join(", ")}
      onPress={() => openScreen(screen, { id: item.id })}
      onLongPress={onLongPress && (() => onLongPress(item))}
    >
      <Text weight="semibold" numberOfLines={2}>
        {item.title}
      </Text>
      <Price item={item} />
      <Inline spread>
        <Text
          variant="small"
          tone={isReady || item.state === "skipped" ? "green" : "muted"}
          weight={isReady ? "semibold" : "regular"}
        >
          {status}
        </Text>
        <ScoreChip score={item.worthItScore} />
      </Inline>
      {item.state === "waiting" && <Bar share={waitProgress(item, now)} />}
    </PhotoCard>
  );
};

export default memo(ItemRow, isEqual);
