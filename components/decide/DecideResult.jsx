import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { REGRET_DELAY_DAYS } from "../../rules/decision";
import { dayAndTime, priceOf } from "../../services/format";
import { t } from "../../utils/i18n";
import OpenLinkButton from "../item/OpenLinkButton";
import { statusOf } from "../item/status";
import { goBack } from "../shell/routes";
import Screen from "../shell/Screen";
import useOverview from "../store/useOverview";
import Appear from "../ui/Appear";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import useIsCramped from "../ui/useIsCramped";
import useTapGuard from "../ui/useTapGuard";
import KeptCard from "./KeptCard";
import Recap from "./Recap";

const ICONS = {
  skipped: "checkmark",
  bought: "bag-check-outline",
  waiting: "hourglass-outline",
};

/** The headline and the lines under it. A result that is not fresh was reached by an old link. */
const wordingOf = (item, isFresh) => {
  const name = item.title;
  if (item.state === "waiting") {
    return [
      t("decide.result.waiting"),
      name,
      t("decide.result.askAgainAt", { time: dayAndTime(item.dueAt) }),
    ];
  }
  if (!isFresh)
    return [
      t(`decide.result.already.${item.state}`),
      `${name} · ${statusOf(item)}`,
    ];
  if (item.state === "bought") {
    return [
      t("decide.result.bought"),
      t("decide.result.boughtLine", { name }),
      t("decide.result.askAgainIn", { count: REGRET_DELAY_DAYS }),
    ];
  }
  return [
    item.priceMinor
      ? t("decide.result.kept", { amount: priceOf(item) })
      : t("decide.result.skipped"),
    t("decide.result.skippedLine", { name }),
    ...(item.priceMinor === null ? [t("decide.result.noPrice")] : []),
  ];
};

const DecideResult = ({ item, keptInWeek, handled, frame, onNext }) => {
  const { colors } = useTheme();
  const locked = useTapGuard();
  const isCramped = useIsCramped();
  const undos = useOverview("undos");
  const [isFresh] = useState(() =>
    undos.some(({ itemId }) => itemId === item.id),
  );
  const [headline, ...lines] = wordingOf(item, isFresh);

  return (
    <Screen {...frame}>
      <Appear style={styles.head}>
        {!isCramped && (
          <View style={[styles.badge, { backgroundColor: colors.greenTint }]}>
            <Icon name={ICONS[item.state]} size={44} tone="green" />
          </View>
        )}
        <Heading takesFocus center>
          {headline}
        </Heading>
        {lines.map((line) => (
          <Text key={line} variant="small" tone="muted" center>
            {line}
          </Text>
        ))}
      </Appear>
      {keptInWeek && (
        <KeptCard item={item} keptInWeek={keptInWeek} isFresh={isFresh} />
      )}
      {!onNext && handled.length > 0 && <Recap items={[...handled, item]} />}
      {item.state === "bought" && (
        <OpenLinkButton item={item} kind="outline" locked={locked} />
      )}
      {onNext && (
        <Button label={t("decide.next")} locked={locked} onPress={onNext} />
      )}
      <Button
        kind={onNext ? "text" : "primary"}
        label={t("common.done")}
        locked={locked}
        onPress={goBack}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: "center", gap: 6, paddingBottom: 4 },
  badge: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: 8,
  },
});

export default DecideResult;
