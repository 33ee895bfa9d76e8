import { createContext, use } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

const IsInModal = createContext(false);

/**
 * Dismissing a view controller that is presenting another closes only the upper one, so two modals
 * that close at once would leave the lower over the app. One inside another is a plain view instead.
 */
const ModalWindow = ({ children, ...props }) =>
  use(IsInModal) ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View
        onAccessibilityEscape={props.onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      supportedOrientations={["portrait", "landscape"]}
      {...props}
    >
      <IsInModal value>{children}</IsInModal>
    </Modal>
  );

export default ModalWindow;
