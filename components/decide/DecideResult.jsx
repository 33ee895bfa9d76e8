import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { REGRET_DELAY_DAYS } from "../../rules/decision";
import {
  dayAndTime,
  joinFacts,
  priceLabel,
} from "../../services/wording/format";
import { plainText, t } from "../../utils/i18n";
import OpenLinkButton from "../item/OpenLinkButton";
import { statusOf } from "../item/status";
import SkipActions from "../kept/SkipActions";
import { workParts } from "../kept/wording";
import useOverview from "../store/useOverview";
import Columns from "../ui/Columns";
import Heading from "../ui/Heading";
import Later from "../ui/Later";
import Text from "../ui/Text";
import useIsCramped from "../ui/useIsCramped";
import KeptCard from "./KeptCard";
import Recap from "./Recap";
import ResultPhoto from "./ResultPhoto";

/** The headline and the lines under it. A result that is not fresh was reached by an old link. */
const wordingOf = (item, isFresh, settings) => {
  const name = item.title;
  if (item.state === "waiting") {
    return [
      t("decide.result.waiting"),
      name,
      t("decide.result.askAgainAt", { time: dayAndTime(item.dueAt) }),
    ];
  }
  if (!isFresh) {
    return [
      t(`decide.result.already.${item.state}`),
      joinFacts([name, statusOf(item)]),
    ];
  }
  if (item.state === "bought") {
    return [
      t("decide.result.bought"),
      name,
      t("decide.result.askAgainIn", { count: REGRET_DELAY_DAYS }),
    ];
  }
  const work = workParts(item, settings);
  return [
    item.priceMinor
      ? t("decide.result.kept", { amount: priceLabel(item) })
      : t("decide.result.skipped"),
    work ? plainText(work) : name,
    item.priceMinor === null && t("decide.result.noPrice"),
  ];
};

const DecideResult = ({ item, handled, nextId, forGoalMinor }) => {
  const isCramped = useIsCramped();
  const settings = useOverview("settings");
  const undos = useOverview("undos");
  const [isFresh] = useState(() =>
    undos.some(({ itemId }) => itemId === item.id),
  );
  const isSkip = item.state === "skipped";
  const hasRecap = !nextId && handled.length > 0;
  const isAlone = !isSkip && !hasRecap;
  const [headline, subline, remark] = wordingOf(item, isFresh, settings);

  const head = (
    <View style={[styles.head, isAlone && !isCramped && styles.alone]}>
      {!isCramped && <ResultPhoto item={item} small={hasRecap} />}
      <Heading takesFocus center>
        {headline}
      </Heading>
      <Text variant="small" tone="muted" center>
        {subline}
      </Text>
      {remark && (
        <Text variant="small" tone="muted" center>
          {remark}
        </Text>
      )}
      {item.state === "bought" && (
        <OpenLinkButton item={item} kind="outline" style={styles.link} />
      )}
    </View>
  );
  if (isAlone) return head;

  return (
    <Columns>
      {head}
      <>
        {isSkip && (
          <KeptCard item={item} isFresh={isFresh} forGoalMinor={forGoalMinor} />
        )}
        <Later>
          {isSkip && !isFresh && <SkipActions item={item} />}
          {hasRecap && <Recap items={[...handled, item]} />}
        </Later>
      </>
    </Columns>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: "center", gap: 4, paddingBottom: 8 },
  alone: { paddingTop: 56 },
  link: { marginTop: 12 },
});

export default DecideResult;
