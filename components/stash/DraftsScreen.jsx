import { useState } from "react";
import { hasRoom } from "../../rules/tier";
import { discardDraft } from "../../services/commands/items";
import { t } from "../../utils/i18n";
import PagedList from "../shell/PagedList";
import Screen from "../shell/Screen";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import ConfirmDialog from "../ui/ConfirmDialog";
import EmptyState from "../ui/EmptyState";
import Note from "../ui/Note";
import useArrival from "../ui/useArrival";
import DraftRow from "./DraftRow";

const DraftsScreen = () => {
  const drafts = useOverview("drafts");
  const canStart = hasRoom(useOverview("pro"), useOverview("counts").active);
  const [doomed, setDoomed] = useState(null);
  // The next draft slides under the finger.
  useArrival(drafts.length);

  const discard = () => {
    setDoomed(null);
    attempt(discardDraft(doomed.id));
  };

  return (
    <Screen fixed title={t("stash.drafts.title")}>
      <PagedList
        rows={drafts}
        header={
          !canStart &&
          drafts.length > 0 && <Note>{t("stash.drafts.full")}</Note>
        }
        empty={
          <EmptyState
            icon="document-outline"
            title={t("stash.drafts.none")}
            hint={t("stash.drafts.noneHint")}
          />
        }
        renderItem={({ item }) => (
          <DraftRow draft={item} canStart={canStart} onDiscard={setDoomed} />
        )}
      />
      {doomed && (
        <ConfirmDialog
          danger
          title={t("stash.drafts.discardTitle", { name: doomed.title })}
          confirmLabel={t("common.discard")}
          onConfirm={discard}
          onDismiss={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
};

export default DraftsScreen;
