import { Modal, Platform } from "react-native";

// On web, one that another covers would lose its `role`, but keeps this one.
const ModalWindow = (props) => (
  <Modal
    accessibilityRole={Platform.select({ web: "dialog" })}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    {...props}
  />
);

export default ModalWindow;
