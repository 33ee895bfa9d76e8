/** The tab that Stash shows until one is chosen: the one with what needs the user. */
export const openingTab = ({ waiting, ready, prompts }) =>
  ready > 0 || (prompts > 0 && waiting === 0) ? "ready" : "waiting";
