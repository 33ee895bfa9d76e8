import { useFormikContext } from "formik";
import { useState } from "react";
import { fitTitle } from "../../rules/autofill";
import { FREE_LIMIT, hasRoom } from "../../rules/tier";
import { readReady } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import { toWebLink } from "../../utils/links";
import { goHome, openScreen } from "../shell/routes";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Heading from "../ui/Heading";
import Text from "../ui/Text";

/** Says up front that the stash is full. Leaving by its buttons keeps the form as a draft. */
const ShareLimit = () => {
  const { values, setFieldValue, submitForm, isSubmitting } =
    useFormikContext();
  const isFull = !hasRoom(useOverview("pro"), useOverview("counts").active);
  const [wasFull] = useState(isFull);
  const [ready] = useQuery(readReady, { limit: 1 }) ?? [];
  // Saving into the last free slot fills the stash too, which is no news.
  if (!isFull || (isSubmitting && !wasFull)) return null;

  const keepAnd = (leave) => async () => {
    if (!values.title.trim()) {
      const link = toWebLink(values.link);
      if (!link) return leave();
      // A draft needs a name, and the page may have given none.
      await setFieldValue("title", fitTitle(new URL(link).hostname));
    }
    if ((await submitForm())?.value === "draft") leave();
  };
  const decide = () => {
    goHome();
    openScreen("Decide", { id: ready.id });
  };

  return (
    <Card role="alert">
      <Heading variant="title">{t("form.limit.title")}</Heading>
      <Text variant="small" tone="muted">
        {t("share.limit", { limit: FREE_LIMIT })}
      </Text>
      <Button
        kind="outline"
        label={t("share.openApp")}
        locked={isSubmitting}
        onPress={keepAnd(goHome)}
      />
      {ready && (
        <Button
          kind="text"
          label={t("form.limit.decide")}
          locked={isSubmitting}
          onPress={keepAnd(decide)}
        />
      )}
    </Card>
  );
};

export default ShareLimit;
