import { openScreen } from "../shell/routes";

export const openWeek = (week) => openScreen("WeeklySummary", { week });
