import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { REGRET_DELAY_DAYS } from "../../rules/decision";
import { dayAndTime, priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import OpenLinkButton from "../item/OpenLinkButton";
import { statusOf } from "../item/status";
import { goBack } from "../shell/routes";
import Screen from "../shell/Screen";
import useOverview from "../store/useOverview";
import { GAP, TOUCH } from "../Theme";
import Appear from "../ui/Appear";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Icon from "../ui/Icon";
import Inline from "../ui/Inline";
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
      ? t("decide.result.kept", { amount: priceLabel(item) })
      : t("decide.result.skipped"),
    t("decide.result.skippedLine", { name }),
    ...(item.priceMinor === null ? [t("decide.result.noPrice")] : []),
  ];
};

const DecideResult = ({
  item,
  keptInWeek,
  handled,
  frame,
  questionFooterHeight,
  onNext,
}) => {
  const { colors } = useTheme();
  const locked = useTapGuard();
  const isCramped = useIsCramped();
  const undos = useOverview("undos");
  const [isFresh] = useState(() =>
    undos.some(({ itemId }) => itemId === item.id),
  );
  const [footerHeight, setFooterHeight] = useState(TOUCH + 2 * GAP);
  const hasRecap = !onNext && handled.length > 0;
  const [headline, ...lines] = wordingOf(item, isFresh);

  // These stay in view however many toasts there are, in the row below Skip it and Buy it.
  const footer = (
    <Inline>
      <Button
        kind={onNext ? "text" : "primary"}
        label={t("common.done")}
        locked={locked}
        onPress={goBack}
        style={styles.done}
      />
      {onNext && (
        <Button
          label={t("decide.next")}
          locked={locked}
          onPress={onNext}
          style={styles.next}
        />
      )}
    </Inline>
  );

  return (
    <Screen
      {...frame}
      footer={footer}
      onFooterLayout={({ nativeEvent }) =>
        setFooterHeight(nativeEvent.layout.height)
      }
      // Undo stays clear of the place where Skip it and Buy it just were.
      toastClearance={Math.max(0, questionFooterHeight - footerHeight)}
    >
      <Appear style={styles.head}>
        {!isCramped && !hasRecap && (
          <View style={[styles.badge, { backgroundColor: colors.greenTint }]}>
            <Icon name={ICONS[item.state]} size={44} tone="green" />
          </View>
        )}
        <Heading takesFocus center>
          {headline}
        </Heading>
        {lines.map((line) => (
          <Text
            key={line}
            variant="small"
            tone="muted"
            center
            numberOfLines={isCramped ? undefined : 2}
          >
            {line}
          </Text>
        ))}
      </Appear>
      {keptInWeek && (
        <KeptCard item={item} keptInWeek={keptInWeek} isFresh={isFresh} />
      )}
      {hasRecap && <Recap items={[...handled, item]} />}
      {item.state === "bought" && (
        <OpenLinkButton item={item} kind="outline" locked={locked} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  done: { flexGrow: 1 },
  next: { flexGrow: 3 },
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
