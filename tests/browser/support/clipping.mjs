// Runs in the page. It follows the letters themselves, since their element may fit while they don't.
const inspect = () => {
  const SLACK = 1.5;
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) &&
    !element.closest("[inert]");
  const sticksOut = (inner, outer, [start, end]) =>
    inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK;
  const ACROSS = ["left", "right"];
  const DOWN = ["top", "bottom"];

  // Out of the window, out of the side of a card, or cut by any box on the way up.
  const isCut = (box, from) => {
    let canScrollTo = false;
    for (let at = from; at !== document.body; at = at.parentElement) {
      const style = getComputedStyle(at);
      // A shortened name is meant. Paper shortens its labels by itself.
      if (
        style.textOverflow === "ellipsis" ||
        style.webkitLineClamp !== "none"
      ) {
        if (
          !/^(button-text|chip)$/.test(
            at.closest("[data-testid]")?.dataset.testid,
          )
        )
          return false;
      }
      const bounds = at.getBoundingClientRect();
      const hasEdge =
        style.overflowX !== "visible" ||
        style.backgroundColor !== "rgba(0, 0, 0, 0)";
      if (hasEdge && sticksOut(box, bounds, ACROSS)) return true;
      canScrollTo ||= /auto|scroll/.test(style.overflowY);
      if (
        !canScrollTo &&
        style.overflowY === "hidden" &&
        sticksOut(box, bounds, DOWN)
      )
        return true;
    }
    const view = { left: 0, right: innerWidth, top: 0, bottom: innerHeight };
    return (
      sticksOut(box, view, ACROSS) ||
      (!canScrollTo && sticksOut(box, view, DOWN))
    );
  };

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    // Icons are characters for private use.
    if (!/[^\s\p{Co}]/u.test(data) || !isShown(parentElement)) continue;
    if (parentElement.closest("textarea")) continue;
    const range = new Range();
    range.selectNodeContents(walker.currentNode);
    // Spaces hang over the end of a wrapped line, so each word is measured alone.
    const isWordCut = ({ 0: word, index }) => {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      return isCut(range.getBoundingClientRect(), parentElement);
    };
    if (data.matchAll(/\S+/g).some(isWordCut)) faults.push(data);
  }
  for (const control of document.querySelectorAll(
    "input, textarea, [role=button], [role=radio], [role=tab]",
  )) {
    const box = control.getBoundingClientRect();
    if (
      isShown(control) &&
      sticksOut(box, { left: 0, right: innerWidth }, ACROSS)
    )
      faults.push(control.ariaLabel ?? control.textContent);
  }
  return faults.map((text) => `clipped: ${text}`);
};

/** Text that can't be read whole, and controls that leave the window. */
export const findClipped = (page) => page.evaluate(inspect);
