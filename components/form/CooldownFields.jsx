import DueNotes from "./DueNotes";
import WaitField from "./WaitField";

const CooldownFields = ({ stashedAt }) => (
  <>
    <WaitField />
    <DueNotes stashedAt={stashedAt} />
  </>
);

export default CooldownFields;
