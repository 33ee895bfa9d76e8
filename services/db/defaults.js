import { randomUUID } from "expo-crypto";
import { BUILT_IN_CATEGORIES } from "../../rules/categories";
import { DAY_MINUTES } from "../../utils/dates";
import { t } from "../../utils/i18n";
import { regionCurrency } from "../device/locale";
import { insert, one } from "./rows";

const DEFAULT_WAIT_MINUTES = 3 * DAY_MINUTES;

/** Gives an empty database its settings, default list and built-in categories. */
export const seedDefaults = async (db) => {
  if (await one(db, "SELECT id FROM settings")) return;
  await insert(db, "settings", {
    id: 1,
    currency: regionCurrency(),
    defaultCooldownMinutes: DEFAULT_WAIT_MINUTES,
    notifyDue: true,
    notifyWeekly: true,
    onboarded: false,
  });
  await insert(db, "lists", {
    id: randomUUID(),
    name: t("common.defaultList"),
    cooldownMinutes: DEFAULT_WAIT_MINUTES,
    sortIndex: 0,
    isDefault: true,
  });
  for (const name of Object.values(BUILT_IN_CATEGORIES)) {
    await insert(db, "categories", { id: randomUUID(), name, builtIn: true });
  }
};
