import { useState } from "react";
import { shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import NativeDatePicker from "./NativeDatePicker";

/** Android's picker is a dialog, open while it is rendered. */
const DateInput = ({ value, latest, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const day = shortDay(value);
  const choose = (date) => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <Button
        kind="outline"
        icon="calendar-outline"
        label={day}
        aria-label={t("spending.dateIs", { day })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <NativeDatePicker
          value={value}
          latest={latest}
          onChange={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default DateInput;
