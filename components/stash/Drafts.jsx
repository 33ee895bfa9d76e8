import { useState } from "react";
import { discardDraft } from "../../services/commands/items";
import { priceLabel } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { StyleSheet, View } from "react-native";
import { openScreen } from "../shell/routes";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import ConfirmDialog from "../ui/ConfirmDialog";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Section from "../ui/Section";

/** Saves that the free limit refused. */
const Drafts = () => {
  const drafts = useOverview("drafts");
  const [doomed, setDoomed] = useState(null);
  if (drafts.length === 0) return null;

  const discard = () => {
    setDoomed(null);
    attempt(discardDraft(doomed.id));
  };

  return (
    <>
      <Section title={t("stash.drafts")}>
        {drafts.map((draft) => (
          <View key={draft.id} style={styles.draft}>
            <View style={styles.open}>
              <Row
                label={draft.title}
                detail={priceLabel(draft)}
                onPress={() => openScreen("ItemForm", { draft: draft.id })}
              />
            </View>
            <IconButton
              icon="trash-outline"
              tone="muted"
              size={20}
              label={t("stash.discardDraft", { name: draft.title })}
              onPress={() => setDoomed(draft)}
            />
          </View>
        ))}
      </Section>
      {doomed && (
        <ConfirmDialog
          danger
          title={t("stash.discardTitle", { name: doomed.title })}
          confirmLabel={t("common.discard")}
          onConfirm={discard}
          onDismiss={() => setDoomed(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  draft: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  open: { flex: 1 },
});

export default Drafts;
