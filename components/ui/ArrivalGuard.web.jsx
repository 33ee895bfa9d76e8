import { noteTap, useIsArriving } from "./arrivals";

// One clear sheet over the page and its dialogs. Keyboards and screen readers press a control
// directly, so it stops only fingers and mice.
const cover = document.createElement("div");
cover.style.cssText = "position: fixed; inset: 0; z-index: 10000";
// A press on it would take the focus from a field.
cover.onmousedown = (event) => event.preventDefault();

addEventListener("pointerdown", noteTap, { capture: true });
useIsArriving.subscribe((isArriving) =>
  isArriving ? document.body.append(cover) : cover.remove(),
);

const ArrivalGuard = ({ children }) => children;

export default ArrivalGuard;
