import isEqual from "lodash/isEqual";
import { memo } from "react";
import { waitProgress } from "../../rules/item";
import { strongestDoubt } from "../../rules/worthIt";
import { joinList, priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Bar from "../ui/Bar";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import { openItem } from "./openItem";
import PhotoCard from "./PhotoCard";
import Price from "./Price";
import ScoreChip, { scoreLabel } from "./ScoreChip";
import { statusOf } from "./status";
import useQuestionWords from "./useQuestionWords";

const STATUS_TONES = { ready: "ink", skipped: "green" };
const BAR_STEPS = 50;

/** An item in any list. It opens `screen`. Only a waiting item needs `now`. */
const ItemRow = ({ item, now, screen = "ItemDetail", onLongPress }) => {
  const words = useQuestionWords(item);
  const status = statusOf(item, now);
  const doubt = strongestDoubt(item.answers);
  const doubtLabel = doubt && words(doubt, `chip.${item.answers[doubt]}`);
  const priceMark = item.priceUnseen && t("item.priceUnseen.mark");
  return (
    <PhotoCard
      item={item}
      label={joinList([
        item.title,
        priceLabel(item),
        status,
        priceMark,
        scoreLabel(item.worthItScore),
        doubtLabel,
      ])}
      onPress={() => openItem(screen, item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
    >
      <Text weight="semibold" numberOfLines={2}>
        {item.title}
      </Text>
      <Inline spread>
        <Price item={item} />
        <Text
          variant="small"
          tone={STATUS_TONES[item.state] ?? "muted"}
          weight={item.state === "ready" ? "semibold" : "regular"}
        >
          {status}
        </Text>
      </Inline>
      {priceMark && (
        <Text variant="caption" weight="semibold" tone="amber">
          {priceMark}
        </Text>
      )}
      <Inline>
        <ScoreChip score={item.worthItScore} />
        {doubtLabel && (
          <Text variant="caption" tone={item.decidedAt ? "muted" : "amber"}>
            {doubtLabel}
          </Text>
        )}
      </Inline>
      {item.state === "waiting" && (
        <Bar tone="muted" share={waitProgress(item, now)} />
      )}
    </PhotoCard>
  );
};

// The time moves on with every sync, and mostly changes nothing that a row shows.
const shown = ({ now, ...props }) => ({
  ...props,
  wait: props.item.state === "waiting" && [
    statusOf(props.item, now),
    Math.round(BAR_STEPS * waitProgress(props.item, now)),
  ],
});

export default memo(ItemRow, (before, after) =>
  isEqual(shown(before), shown(after)),
);
