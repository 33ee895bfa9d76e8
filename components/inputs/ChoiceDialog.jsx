import { View } from "react-native";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

/** One choice from a list, open while it is rendered. It takes the props of `Choices`. */
const ChoiceDialog = ({ label, options, value, onChange, onClose }) => (
  <Dialog
    title={label}
    onDismiss={onClose}
    actions={
      <Button kind="text" label={t("common.cancel")} onPress={onClose} />
    }
  >
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          disabled={option.disabled}
          trailing={
            option.value === value ? (
              <Icon name="checkmark" tone="green" />
            ) : (
              Boolean(option.disabled) && <Icon name="lock-closed-outline" />
            )
          }
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  </Dialog>
);

export default ChoiceDialog;
