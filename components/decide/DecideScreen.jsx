import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { readDecision } from "../../services/queries/decide";
import { t } from "../../utils/i18n";
import ItemGone from "../item/ItemGone";
import { useTappedItem } from "../item/openItem";
import useItemId from "../item/useItemId";
import Screen from "../shell/Screen";
import CardSkeleton from "../skeleton/CardSkeleton";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import useArrival from "../ui/useArrival";
import DecideChoices from "./DecideChoices";
import DecideQuestion from "./DecideQuestion";
import DecideResult from "./DecideResult";
import ResultButtons from "./ResultButtons";
import useUndoClearance from "./useUndoClearance";

const positionOf = ({ item, handled }, ready) => {
  const position = handled.length + 1;
  const total = position + ready - (item.state === "ready" ? 1 : 0);
  return total > 1 ? t("common.position", { position, total }) : null;
};

/**
 * One item's question, then its result, then the next ready item, all in one frame that is drawn
 * once. `waited` marks a wait just extended.
 */
const DecideScreen = () => {
  const id = useItemId();
  const { waited } = useLocalSearchParams();
  const { ready } = useOverview("counts");
  const [earlier, setEarlier] = useState({});
  const tapped = useTappedItem(id);
  const decision = useQuery(
    readDecision,
    { id, earlier },
    { first: tapped && { item: tapped, handled: [] } },
  );
  const item = decision?.item;

  // Until the next item has loaded, the one on screen keeps its result.
  const hasResult = Boolean(
    item?.decidedAt ||
    (item?.state === "waiting" && (item.id === id ? waited : earlier[item.id])),
  );
  const step = item && `${item.id} ${hasResult}`;
  const clearance = useUndoClearance(hasResult);
  const scrollRef = useRef(null);
  useArrival(step);
  useEffect(() => {
    const scroller = scrollRef.current;
    // The next step starts at its top.
    return () => step && scroller?.scrollTo({ y: 0, animated: false });
  }, [step]);

  const frame = { title: t("decide.title"), leave: "close" };
  if (decision === null) return <ItemGone item={null} {...frame} />;
  if (!decision) {
    return (
      <Screen wide {...frame} scrollRef={scrollRef}>
        <CardSkeleton />
      </Screen>
    );
  }

  const onWaited = () => router.setParams({ waited: "1" });
  const next = () => {
    setEarlier({ ...earlier, [item.id]: item.state });
    router.setParams({ id: decision.nextId, waited: undefined });
  };
  return (
    <Screen
      wide
      {...frame}
      {...clearance}
      scrollRef={scrollRef}
      right={positionOf(decision, ready)}
      footer={
        hasResult ? (
          <ResultButtons onNext={decision.nextId && next} />
        ) : (
          <DecideChoices key={item.id} item={item} onWaited={onWaited} />
        )
      }
    >
      {hasResult ? (
        <DecideResult key={item.id} {...decision} />
      ) : (
        <DecideQuestion key={item.id} item={item} />
      )}
    </Screen>
  );
};

export default DecideScreen;
