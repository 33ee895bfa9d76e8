import { useRoute } from "expo-router";
import { FormikProvider } from "formik";
import { useState } from "react";
import { isSameLink, readShare } from "../../rules/autofill";
import { hasRoom } from "../../rules/tier";
import { t } from "../../utils/i18n";
import SaveNote from "../form/SaveNote";
import useItemForm from "../form/useItemForm";
import useNewItem from "../form/useNewItem";
import LeaveGuard from "../shell/LeaveGuard";
import Screen from "../shell/Screen";
import useOverview from "../store/useOverview";
import Button from "../ui/Button";
import ShareCard from "./ShareCard";
import ShareFields from "./ShareFields";
import ShareLimit from "./ShareLimit";
import useLeaveSheets from "./useLeaveSheets";
import useShareSave from "./useShareSave";

/** The compact sheet, for the share action and the extension. A link that is a draft continues it. */
const ShareScreen = () => {
  // `useLocalSearchParams` decodes values a second time, which corrupts links.
  const { params = {} } = useRoute();
  const { currency } = useOverview("settings");
  const [share] = useState(() => readShare(params, currency));
  const { item, isDraft } = useNewItem({
    isDraft: ({ sourceUrl }) => isSameLink(sourceUrl, share.fields.sourceUrl),
  });
  const editor = useItemForm({
    item,
    share,
    shared: isDraft ? undefined : share.fields,
  });
  const { form } = editor;
  const { save, keepAll, isKept, dialog } = useShareSave(editor);

  const isFull = !hasRoom(useOverview("pro"), useOverview("counts").active);
  const [wasFull, setWasFull] = useState(isFull);
  // Saving into the last free slot fills the stash too, which is no news.
  if (isFull !== wasFull && !form.isSubmitting) setWasFull(isFull);

  const leave = useLeaveSheets();
  const keepAndLeave = async (decideId) => {
    if (await keepAll()) leave(decideId);
  };
  const limit = <ShareLimit isKept={isKept} onLeave={keepAndLeave} />;

  return (
    <FormikProvider value={form}>
      <Screen
        sheet
        title={t("form.addTitle")}
        scrollRef={editor.scrollRef}
        footer={
          isKept ? (
            limit
          ) : (
            <Button
              label={t("common.save")}
              locked={form.isSubmitting}
              onPress={save}
            />
          )
        }
      >
        {isKept ? (
          <ShareCard editor={editor} open={{}} />
        ) : (
          <>
            {wasFull && limit}
            <ShareFields editor={editor} badPrice={share.badPrice}>
              {!wasFull && <SaveNote editor={editor} />}
            </ShareFields>
            <LeaveGuard />
          </>
        )}
        {dialog}
      </Screen>
    </FormikProvider>
  );
};

export default ShareScreen;
