import { useEffect, useEffectEvent } from "react";
import { ActionSheetIOS } from "react-native";
import { noteArrival } from "./arrivals";

/** The system's own sheet. Open while it is rendered, with the options that it started with. */
const ActionSheet = ({ options, onSelect }) => {
  const show = useEffectEvent(() => {
    let isOpen = true;
    ActionSheetIOS.showActionSheetWithOptions(options, (index) => {
      if (!isOpen) return;
      isOpen = false;
      noteArrival();
      onSelect(index);
    });
    return () => {
      if (isOpen) ActionSheetIOS.dismissActionSheet();
      isOpen = false;
    };
  });
  useEffect(() => show(), []);
  return null;
};

export default ActionSheet;
