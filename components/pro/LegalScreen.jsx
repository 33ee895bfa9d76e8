import { t } from "../../utils/i18n";
import Screen from "../shell/Screen";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Text from "../ui/Text";

/** `page` is "terms" or "privacy". */
const LegalScreen = ({ page }) => (
  <Screen title={t(`pro.${page}.title`)}>
    {t(`pro.${page}.parts`).map(([heading, text]) => (
      <Card key={heading}>
        <Heading variant="title">{heading}</Heading>
        <Text>{text}</Text>
      </Card>
    ))}
  </Screen>
);

export default LegalScreen;
