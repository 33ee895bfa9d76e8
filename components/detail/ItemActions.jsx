import { useState } from "react";
import { isActive } from "../../rules/item";
import { t } from "../../utils/i18n";
import DeleteDialog from "../item/DeleteDialog";
import { openItemLink } from "../item/OpenLinkButton";
import useExtendMenu from "../item/useExtendMenu";
import { openScreen } from "../shell/routes";
import Row from "../ui/Row";
import Section from "../ui/Section";

/** What ends a wait early comes after what keeps it. */
const ItemActions = ({ item, onDecide, onDeleted }) => {
  const offerExtension = useExtendMenu();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <Section>
        {isActive(item) && (
          <Row
            icon="hourglass-outline"
            label={t("item.extend")}
            onPress={() => offerExtension(item)}
          />
        )}
        <Row
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => openScreen("ItemForm", { id: item.id })}
        />
        {item.state === "waiting" && (
          <Row
            icon="play-skip-forward-outline"
            label={t("item.decideEarly")}
            onPress={onDecide}
          />
        )}
        {item.sourceUrl && (
          <Row
            icon="open-outline"
            label={t("item.openLink")}
            onPress={() => openItemLink(item)}
          />
        )}
        <Row
          danger
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => setDeleting(true)}
        />
      </Section>
      {isDeleting && (
        <DeleteDialog
          item={item}
          onDismiss={() => setDeleting(false)}
          onDeleted={onDeleted}
        />
      )}
    </>
  );
};

export default ItemActions;
