import { useState } from "react";

// The footers' heights with ordinary text, so that only large text costs a second render.
const USUAL = { choices: 140, result: 72 };

/** `Screen`'s props that keep a result's Undo clear of the place where Skip it and Buy it just were. */
const useUndoClearance = (hasResult) => {
  const [heights, setHeights] = useState(USUAL);
  const footer = hasResult ? "result" : "choices";
  return {
    toastClearance: hasResult
      ? Math.max(0, heights.choices - heights.result)
      : 0,
    onFooterLayout: ({ nativeEvent: { layout } }) => {
      const height = Math.max(USUAL[footer], Math.round(layout.height));
      if (height !== heights[footer])
        setHeights({ ...heights, [footer]: height });
    },
  };
};

export default useUndoClearance;
