import { isCatchUp } from "../../rules/notificationPlan";
import { WEEKLY_ID } from "../../rules/reminders";
import { t } from "../../utils/i18n";
import { priceLabel } from "../wording/format";

const wordsOf = (entry) => {
  const { id, items } = entry;
  if (id === WEEKLY_ID) {
    return {
      title: t("notifications.weeklyTitle"),
      body: t("notifications.weeklyBody"),
    };
  }
  const [item] = items;
  const values = {
    name: item.title,
    price: priceLabel(item),
    count: items.length,
  };
  if (isCatchUp(entry)) {
    return {
      title: t("notifications.catchUpTitle", values),
      body: t("notifications.catchUpBody", values),
    };
  }
  return {
    title: t("notifications.dueTitle"),
    body: t(
      item.priceMinor === null
        ? "notifications.dueBodyNoPrice"
        : "notifications.dueBody",
      values,
    ),
  };
};

/** What the Notifier takes for an entry of the plan. */
export const contentOf = (entry) => ({
  ...wordsOf(entry),
  badge: entry.badge,
  isQuiet: entry.isQuiet,
  hasButtons: !entry.isQuiet && entry.id === entry.items[0]?.id,
  itemIds: entry.items.map(({ id }) => id),
});
