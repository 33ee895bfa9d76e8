import { useIsFocused } from "expo-router";
import { Keyboard, StyleSheet } from "react-native";
import { decideItem } from "../../services/commands/decisions";
import {
  categoryName,
  priceLabel,
  timeLeft,
} from "../../services/wording/format";
import { feel } from "../../services/device/haptics";
import { t } from "../../utils/i18n";
import OpenLinkButton from "../item/OpenLinkButton";
import Reflection from "../item/Reflection";
import useExtendMenu from "../item/useExtendMenu";
import { openScreen } from "../shell/routes";
import Screen from "../shell/Screen";
import { attempt } from "../store/notices";
import useCategory from "../store/useCategory";
import useNow from "../store/useNow";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Note from "../ui/Note";
import useIsCramped from "../ui/useIsCramped";
import useIsKeyboardOpen from "../ui/useIsKeyboardOpen";
import useTapGuard from "../ui/useTapGuard";
import ScoreCard from "../worthIt/ScoreCard";
import DecideCard from "./DecideCard";

/** Give it the item's id as `key`, so that each item's buttons start locked against a double tap. */
const DecideQuestion = ({ item, record, frame, onWaited }) => {
  const now = useNow();
  const isTyping = useIsKeyboardOpen();
  // Also after a Done button that was in the same place.
  const locked = useTapGuard(useIsFocused() && !isTyping);
  const isCramped = useIsCramped();
  const category = useCategory(item.categoryId);
  const offerExtension = useExtendMenu(onWaited);

  const decide = async (outcome) => {
    if ((await attempt(decideItem(item.id, outcome)))?.value) feel(outcome);
  };
  const keepLine = item.priceMinor
    ? t("decide.keep", { amount: priceLabel(item) })
    : null;
  const buy = (
    <Button
      kind="outline"
      label={t("decide.buy")}
      locked={locked}
      onPress={() => decide("bought")}
    />
  );
  const wait = (
    <Button
      kind="text"
      label={t("decide.waitLonger")}
      locked={locked}
      onPress={() => offerExtension(item)}
    />
  );

  const choices = (
    <>
      <Button
        label={t("decide.skip")}
        caption={keepLine}
        locked={locked}
        onPress={() => decide("skipped")}
      />
      {buy}
      {!isCramped && wait}
    </>
  );
  // Above a keyboard the choices would hide the note, and sit a slip away from the top row of keys.
  const finishTyping = (
    <Button kind="text" label={t("common.done")} onPress={Keyboard.dismiss} />
  );

  return (
    <Screen {...frame} footer={isTyping ? finishTyping : choices}>
      <Heading takesFocus>{t("decide.question")}</Heading>
      <DecideCard item={item} now={now} />
      {item.state === "waiting" && (
        <Note icon="hourglass-outline">
          {t("decide.early", { left: timeLeft(item, now) })}
        </Note>
      )}
      <ScoreCard item={item} />
      <Reflection item={item} />
      {record && (
        <Note>
          {t("decide.record", { ...record, category: categoryName(category) })}
        </Note>
      )}
      <Inline style={styles.links}>
        {isCramped && wait}
        <OpenLinkButton item={item} />
        <Button
          kind="text"
          icon="list-outline"
          label={t("item.details")}
          onPress={() =>
            openScreen("ItemDetail", { id: item.id, from: "Decide" })
          }
        />
      </Inline>
    </Screen>
  );
};

const styles = StyleSheet.create({ links: { justifyContent: "center" } });

export default DecideQuestion;
