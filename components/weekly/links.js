import { openScreen } from "../shell/routes";

export const openWeek = (week) => openScreen("WeeklySummary", { week });

/** Opens the items behind one of a week's figures. */
export const openList = (week, list) => openScreen("WeekItems", { week, list });

export const openDay = (day) => openScreen("WeekItems", { day });
