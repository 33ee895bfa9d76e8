import { t } from "../../utils/i18n";
import TextLink from "../item/TextLink";
import { openScreen } from "../shell/routes";

/** Opens the four questions, for the first time or afresh. */
const RetakeLink = ({ item, onOpen }) => (
  <TextLink
    label={t(item.answers ? "worthIt.answerAgain" : "worthIt.answer")}
    onPress={() => {
      onOpen?.();
      openScreen("WorthIt", { id: item.id });
    }}
  />
);

export default RetakeLink;
