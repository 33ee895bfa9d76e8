import { useCallback, useState } from "react";
import { isActive } from "../../rules/item";
import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import useActionMenu from "../ui/useActionMenu";

/** A row's long-press menu. `doomed` is the item whose deletion awaits confirmation. */
const useRowMenu = () => {
  const showMenu = useActionMenu();
  const [doomed, setDoomed] = useState(null);

  const openMenu = useCallback(
    (item) => {
      const open = (label, screen) => ({
        label: t(label),
        onPress: () => openScreen(screen, { id: item.id }),
      });
      showMenu(item.title, [
        ...(isActive(item) ? [open("item.decide", "Decide")] : []),
        open("item.details", "ItemDetail"),
        open("common.edit", "ItemForm"),
        {
          label: t("common.delete"),
          danger: true,
          onPress: () => setDoomed(item),
        },
      ]);
    },
    [showMenu],
  );

  return { openMenu, doomed, spare: () => setDoomed(null) };
};

export default useRowMenu;
