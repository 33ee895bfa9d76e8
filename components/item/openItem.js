import { useEffect, useState } from "react";
import { openScreen } from "../shell/routes";

let tapped;

export const openItem = (screen, item) => {
  tapped = item;
  openScreen(screen, { id: item.id });
};

/** The item as the row that opened this screen showed it, to draw until the screen's own query answers. */
export const useTappedItem = (id) => {
  const [item] = useState(tapped);
  useEffect(() => {
    tapped = undefined;
  }, []);
  return item?.id === id ? item : undefined;
};
