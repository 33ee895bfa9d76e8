import { useEffect, useRef } from "react";
import { moveFocusTo } from "./platform";
import Text from "./Text";

/** With `takesFocus`, screen readers and keyboards start here when it appears. */
const Heading = ({ takesFocus, ...props }) => {
  const ref = useRef(null);
  useEffect(() => {
    if (takesFocus) moveFocusTo(ref.current);
  }, [takesFocus]);
  return (
    <Text
      ref={ref}
      role="heading"
      aria-level={2}
      variant="heading"
      {...props}
    />
  );
};

export default Heading;
