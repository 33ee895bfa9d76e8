import { useState } from "react";
import { Keyboard } from "react-native";
import { shouldOfferSleep } from "../../rules/decision";
import { decideItem, offerSleep } from "../../services/commands/decisions";
import { feel } from "../../services/device/haptics";
import { priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useExtendMenu from "../item/useExtendMenu";
import { attempt } from "../store/notices";
import Button from "../ui/Button";
import Inline from "../ui/Inline";
import { useFontScale } from "../ui/platform";
import useArrival from "../ui/useArrival";
import useIsKeyboardOpen from "../ui/useIsKeyboardOpen";
import SleepDialog from "./SleepDialog";

// With larger text the buttons stack, and the caption would take the item's room.
const HALF_WIDTH = 130;
const MAX_CAPTION_SCALE = 1.5;

const DecideChoices = ({ item, onWaited }) => {
  const isTyping = useIsKeyboardOpen();
  const offerExtension = useExtendMenu(onWaited);
  const [isOffering, setOffering] = useState(false);
  const fontScale = useFontScale();
  useArrival(isTyping);

  const decide = async (outcome) => {
    if ((await attempt(decideItem(item.id, outcome)))?.value) feel(outcome);
  };
  const buy = async () => {
    if (!shouldOfferSleep(item)) return decide("bought");
    if ((await attempt(offerSleep(item.id)))?.value) setOffering(true);
  };

  // Above a keyboard the choices would hide the note, and sit a slip away from the top row of keys.
  if (isTyping) {
    return (
      <Button kind="text" label={t("common.done")} onPress={Keyboard.dismiss} />
    );
  }
  const half = { flexGrow: 1, flexBasis: HALF_WIDTH * fontScale };
  return (
    <>
      <Button
        label={t("decide.skip")}
        caption={
          item.priceMinor && fontScale < MAX_CAPTION_SCALE
            ? t("decide.keep", { amount: priceLabel(item) })
            : null
        }
        onPress={() => decide("skipped")}
      />
      <Inline style={{ rowGap: 8 }}>
        <Button
          kind="outline"
          label={t("decide.buy")}
          onPress={buy}
          style={half}
        />
        <Button
          kind="outline"
          label={t("decide.waitLonger")}
          onPress={() => offerExtension(item)}
          style={half}
        />
      </Inline>
      {isOffering && (
        <SleepDialog
          item={item}
          onSlept={onWaited}
          onBuy={() => decide("bought")}
          onDismiss={() => setOffering(false)}
        />
      )}
    </>
  );
};

export default DecideChoices;
