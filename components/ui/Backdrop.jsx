import { View } from "react-native";

/** What lies around a dialog or a sheet. It is no control: keyboards and screen readers have the buttons. */
const Backdrop = ({ onPress, style }) => (
  <View
    testID="backdrop"
    onStartShouldSetResponder={() => true}
    onResponderRelease={() => onPress()}
    style={style}
  />
);

export default Backdrop;
