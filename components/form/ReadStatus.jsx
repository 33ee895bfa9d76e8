import { useEffect } from "react";
import { t } from "../../utils/i18n";
import Button from "../ui/Button";
import Inline from "../ui/Inline";
import Note from "../ui/Note";
import { announce } from "../ui/platform";

/** How the reading of the link stands, with a way to repeat one that failed. */
const ReadStatus = ({ editor: { status, retry } }) => {
  useEffect(() => {
    if (status === "failed") announce(t("form.unread"));
  }, [status]);

  if (status === "reading") {
    return (
      <Note role="status" icon="cloud-download-outline">
        {t("form.reading")}
      </Note>
    );
  }
  return (
    status === "failed" && (
      <Inline spread>
        <Note role="alert" tone="amber">
          {t("form.unread")}
        </Note>
        <Button kind="text" label={t("common.tryAgain")} onPress={retry} />
      </Inline>
    )
  );
};

export default ReadStatus;
