import { t } from "../../utils/i18n";
import Reflection from "../item/Reflection";
import Columns from "../ui/Columns";
import Heading from "../ui/Heading";
import Later from "../ui/Later";
import DecideCard from "./DecideCard";
import DecideEvidence from "./DecideEvidence";

const DecideQuestion = ({ item }) => (
  <>
    <Heading takesFocus>{t("decide.question")}</Heading>
    <Columns>
      <>
        <DecideCard item={item} />
        <Reflection quoted item={item} />
      </>
      <Later>
        <DecideEvidence item={item} />
      </Later>
    </Columns>
  </>
);

export default DecideQuestion;
