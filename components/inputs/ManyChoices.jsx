import { useState } from "react";
import Chip from "../ui/Chip";
import Choices from "../ui/Choices";
import ChoiceDialog from "./ChoiceDialog";

const MAX_CHIPS = 8;
const CHIPS_WHEN_MORE = 6;

/** `Choices` among things that the user can add without limit. Beyond a few, `moreLabel` opens them all. */
const ManyChoices = ({ moreLabel, ...props }) => {
  const [isOpen, setOpen] = useState(false);
  const { options, value } = props;
  if (options.length <= MAX_CHIPS) return <Choices {...props} />;

  const shown = options.filter(
    (option, index) => index < CHIPS_WHEN_MORE || option.value === value,
  );
  return (
    <>
      <Choices {...props} options={shown}>
        <Chip
          label={moreLabel}
          icon="chevron-down"
          onPress={() => setOpen(true)}
        />
      </Choices>
      {isOpen && <ChoiceDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
};

export default ManyChoices;
