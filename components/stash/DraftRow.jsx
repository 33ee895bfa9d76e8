import { StyleSheet, View } from "react-native";
import { startDraft } from "../../services/commands/items";
import { joinFacts, priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { openScreen } from "../shell/routes";
import { attempt, showNotice } from "../store/notices";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

const start = async ({ id, title }) => {
  if (await attempt(startDraft(id)))
    showNotice(t("stash.drafts.started", { name: title }));
};

/** A save that the free limit refused. It opens in the form, or with `canStart` starts in one tap. */
const DraftRow = ({ draft, canStart, onDiscard }) => (
  <Card flush style={styles.card}>
    <View style={styles.open}>
      <Row
        label={draft.title}
        detail={joinFacts([t("stash.drafts.mark"), priceLabel(draft)])}
        trailing={false}
        onPress={() => openScreen("ItemForm", { draft: draft.id })}
      />
    </View>
    {canStart && (
      <Button
        kind="text"
        label={t("stash.drafts.start")}
        aria-label={t("stash.drafts.startNamed", { name: draft.title })}
        onPress={() => start(draft)}
      />
    )}
    {onDiscard && (
      <IconButton
        icon="trash-outline"
        tone="muted"
        size={20}
        label={t("stash.drafts.discard", { name: draft.title })}
        onPress={() => onDiscard(draft)}
      />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingRight: 4,
  },
  open: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

export default DraftRow;
