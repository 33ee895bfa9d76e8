import { useLayoutEffect } from "react";
import ArrivalGuard from "./ArrivalGuard";
import { noteArrival } from "./arrivals";
import ModalWindow from "./ModalWindow";
import { useBrowserBack } from "./useBrowserBack";

/** The layer of a dialog or a menu. Its opening and its closing are both arrivals, and every kind of Back dismisses it. */
const Overlay = ({ label, onDismiss, children }) => {
  useLayoutEffect(() => {
    noteArrival();
    return noteArrival;
  }, []);
  useBrowserBack(true, onDismiss);
  return (
    <ModalWindow aria-label={label} onRequestClose={onDismiss}>
      <ArrivalGuard>{children}</ArrivalGuard>
    </ModalWindow>
  );
};

export default Overlay;
