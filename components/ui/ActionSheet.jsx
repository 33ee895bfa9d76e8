// The library's provider can't close a sheet, so this mounts the sheet itself.
import CustomActionSheet from "@expo/react-native-action-sheet/lib/module/ActionSheet/CustomActionSheet";
import { useState } from "react";
import { View } from "react-native";
import Overlay from "./Overlay";

/** Open while it is rendered, with the props that it started with. */
const ActionSheet = ({ options, onSelect }) => {
  const [show] = useState(() => (sheet) => {
    sheet.showActionSheetWithOptions(options, onSelect);
    // Otherwise a sheet that closed with its screen would swallow Android's next Back.
    return () => sheet._backHandlerListener?.remove();
  });
  return (
    <Overlay
      label={options.title}
      onDismiss={() => onSelect(options.cancelButtonIndex)}
    >
      <CustomActionSheet ref={show}>
        <View />
      </CustomActionSheet>
    </Overlay>
  );
};

export default ActionSheet;
