import { readyAt } from "../../rules/widget";
import { localDay } from "../../utils/dates";
import { t } from "../../utils/i18n";
import {
  money,
  otherAmounts,
  priceLabel,
  shortDay,
  timeLeft,
} from "../wording/format";

/** Must match both widget plugins in app.json. */
export const WIDGET_NAME = "CooldownWidget";

const STASH_URL = "cooldown://";
const decideUrl = ({ id }) =>
  `cooldown://screens/Decide?id=${encodeURIComponent(id)}`;

const describeNext = (snapshot, { at, countsDown }) => {
  const { next } = snapshot;
  const count = readyAt(snapshot, at);
  const item = {
    nextLabel: t("widget.next"),
    title: next.title,
    price: priceLabel(next),
    readyCount: t("widget.readyCount", { count }),
  };
  // The soonest item is the first to be ready.
  if (count > 0) {
    return {
      ...item,
      isReady: true,
      status: t("widget.ready"),
      url: decideUrl(next),
    };
  }
  const status = countsDown
    ? timeLeft(next, at)
    : t("widget.readyOn", { day: shortDay(localDay(next.dueAt)) });
  return { ...item, status };
};

/** The widget's text and link at a moment. No value is null, which iOS can't store. */
export const faceOf = (snapshot, moment) => ({
  url: STASH_URL,
  keptLabel: t("widget.kept"),
  kept: money(snapshot.kept.minor, snapshot.kept.currency),
  keptOthers: otherAmounts(snapshot.kept),
  ...(snapshot.next
    ? describeNext(snapshot, moment)
    : { title: t("widget.emptyTitle"), status: t("widget.emptyHint") }),
});
