import { Modal } from "react-native";

const ModalWindow = (props) => (
  <Modal transparent statusBarTranslucent navigationBarTranslucent {...props} />
);

export default ModalWindow;
