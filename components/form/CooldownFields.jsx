import { t } from "../../utils/i18n";
import ListField from "./ListField";
import { openPaywall } from "../shell/routes";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import DueNotes from "./DueNotes";
import WaitField from "../inputs/WaitField";

const CooldownFields = ({ stashedAt }) => {
  const pro = useOverview("pro");
  return (
    <>
      <ListField />
      <WaitField withShort />
      <DueNotes stashedAt={stashedAt} />
      {!pro && (
        <Button
          kind="text"
          icon="lock-closed-outline"
          label={t("pro.waitsOffer")}
          onPress={() => openPaywall("waits")}
        />
      )}
    </>
  );
};

export default CooldownFields;
