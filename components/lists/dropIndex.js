import sum from "lodash/sum";

/** Where row `from` lands after a drag of `distance`: past each row whose middle it crossed. */
export const dropIndex = (heights, from, distance) => {
  const passed =
    distance > 0 ? heights.slice(from + 1) : heights.slice(0, from).reverse();
  const crossed = passed.filter(
    (height, index) =>
      Math.abs(distance) > sum(passed.slice(0, index)) + height / 2,
  );
  return from + Math.sign(distance) * crossed.length;
};
