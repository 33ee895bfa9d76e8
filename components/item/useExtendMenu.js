import { EXTENSION_DAYS } from "../../rules/item";
import { extendWait } from "../../services/commands/decisions";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import useActionMenu from "../ui/useActionMenu";

/** Gives a function that offers +1 and +7 days for an item. */
const useExtendMenu = (onExtended) => {
  const showMenu = useActionMenu();
  return (item) =>
    showMenu(
      t("item.extendTitle"),
      EXTENSION_DAYS.map((count) => ({
        label: t("item.extendBy", { count }),
        onPress: async () => {
          if ((await attempt(extendWait(item.id, count)))?.value)
            onExtended?.();
        },
      })),
    );
};

export default useExtendMenu;
