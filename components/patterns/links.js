import { openScreen } from "../shell/routes";

/**
 * Opens the items behind a figure. `scope` is one of:
 * - `{ day }`, or `{ week, list }` with a list of `components/weekly/listScope.js`;
 * - `{ list: "boughtLater" }`, or `{ list: "left" }` for what is left to decide or look back on;
 * - `{ list: "answered", trait, group }`, for the answered buys of a category or a price band;
 * - `{ list: "pattern", kind, trait, group }`, and `to` for a pattern as of that date.
 */
export const openItems = (scope) => openScreen("Items", scope);

export const openPattern = ({ kind, trait, group, to }) =>
  openItems({ list: "pattern", kind, trait, group, ...(to && { to }) });
