import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { readDecision } from "../../services/queries/decide";
import { t } from "../../utils/i18n";
import ItemGone from "../item/ItemGone";
import useItemId from "../item/useItemId";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import { useFontScale } from "../ui/platform";
import DecideQuestion from "./DecideQuestion";
import DecideResult from "./DecideResult";

// The footer's height with ordinary text, until it has been measured.
const FOOTER_HEIGHT = 190;

/** One item's question, then its result, then the next ready item. `waited` marks a wait just extended. */
const DecideScreen = () => {
  const id = useItemId();
  const { waited } = useLocalSearchParams();
  const { currency } = useOverview("settings");
  const { ready } = useOverview("counts");
  const [earlierIds, setEarlierIds] = useState([]);
  const [footerHeight, setFooterHeight] = useState(
    FOOTER_HEIGHT * useFontScale() ** 0.5,
  );
  const decision = useQuery(readDecision, { id, earlierIds, currency });

  const frame = { title: t("decide.title"), leave: "close" };
  if (!decision) return <ItemGone item={decision} {...frame} />;

  const { item, handled, nextId } = decision;
  const position = handled.length + 1;
  const total = position + ready - (item.state === "ready" ? 1 : 0);
  const right = total > 1 ? t("common.position", { position, total }) : null;

  // Until the next item has loaded, the one on screen keeps its result.
  if (
    item.decidedAt ||
    (item.state === "waiting" && (waited || item.id !== id))
  ) {
    const next = () => {
      setEarlierIds([...earlierIds, item.id]);
      router.setParams({ id: nextId, waited: undefined });
    };
    return (
      <DecideResult
        key={item.id}
        {...decision}
        frame={{ ...frame, right }}
        questionFooterHeight={footerHeight}
        onNext={nextId && next}
      />
    );
  }

  const onFooterLayout = ({ nativeEvent }) =>
    setFooterHeight(nativeEvent.layout.height);
  return (
    <DecideQuestion
      key={item.id}
      {...decision}
      frame={{ ...frame, right, onFooterLayout }}
      onWaited={() => router.setParams({ waited: "1" })}
    />
  );
};

export default DecideScreen;
