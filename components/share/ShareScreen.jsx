import { useRoute } from "expo-router";
import { useState } from "react";
import { readShare } from "../../rules/autofill";
import { t } from "../../utils/i18n";
import AddItem from "../form/AddItem";
import { showNotice } from "../store/notices";
import useOverview from "../store/useOverview";
import Note from "../ui/Note";
import ShareLimit from "./ShareLimit";

/** The compact sheet, for the share action and the extension. */
const ShareScreen = () => {
  // `useLocalSearchParams` decodes values a second time, which corrupts links.
  const { params = {} } = useRoute();
  const { currency } = useOverview("settings");
  const [share] = useState(() => readShare(params, currency));

  return (
    <AddItem share={share} onDraft={() => showNotice(t("share.kept"))}>
      <ShareLimit />
      {share.badPrice && <Note>{t("share.badPrice")}</Note>}
    </AddItem>
  );
};

export default ShareScreen;
