import { createContext, useRef } from "react";
import { ScrollView } from "react-native";
import { revealFocusedField } from "./platform";

/** The ref of the nearest `Scroller`. A dialog starts again from null. */
export const NearestScroller = createContext(null);

let typingIn = null;

export const noteTypingIn = (scroller) => {
  typingIn = scroller;
};

/** A scrolling area that keeps its own focused `Field` above the keyboard, and no other. */
const Scroller = ({ ref, children, ...props }) => {
  const ownRef = useRef(null);
  const scroller = ref ?? ownRef;
  const reveal = ({ nativeEvent }) => {
    if (typingIn === scroller)
      revealFocusedField(scroller.current, nativeEvent.layout.height);
  };
  return (
    <ScrollView
      ref={scroller}
      onLayout={reveal}
      keyboardShouldPersistTaps="handled"
      {...props}
    >
      <NearestScroller value={scroller}>{children}</NearestScroller>
    </ScrollView>
  );
};

export default Scroller;
