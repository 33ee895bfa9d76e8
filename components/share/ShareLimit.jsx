import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { FREE_LIMIT } from "../../rules/tier";
import { readReady } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import { goHome, openScreen } from "../shell/routes";
import unsavedForms from "../shell/unsavedForms";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

const withoutSheets = (state) => {
  const routes = state.routes.filter(({ name }) => name !== "share");
  return { ...state, routes, index: routes.length - 1 };
};

/** Says that the stash is full. Its buttons leave once `keepAll` has kept every open share as a draft. */
const ShareLimit = ({ isKept, keepAll }) => {
  const navigation = useNavigation();
  const [ready] = useQuery(readReady, { limit: 1 }) ?? [];
  const [leaving, setLeaving] = useState(null);

  // After a render, by when the sheets that were kept no longer count as unsaved.
  useEffect(() => {
    if (!leaving) return;
    // A form with unsaved typing is where the app was left, so it is shown and not closed.
    if (unsavedForms.size > 0)
      navigation.reset(withoutSheets(navigation.getState()));
    else goHome();
    if (leaving.decideId) openScreen("Decide", { id: leaving.decideId });
  }, [leaving, navigation]);

  const leave = async (decideId) => {
    if (await keepAll()) setLeaving((under) => under ?? { decideId });
  };

  return (
    <>
      <Heading variant="title">{t("form.limit.title")}</Heading>
      <Text role="alert" variant="small" tone="muted">
        {isKept ? t("share.kept") : t("share.limit", { limit: FREE_LIMIT })}
      </Text>
      <Inline>
        <Button
          kind={isKept ? "primary" : "outline"}
          label={t("share.openApp")}
          onPress={() => leave()}
        />
        {ready && (
          <Button
            kind="text"
            label={t("form.limit.decide")}
            onPress={() => leave(ready.id)}
          />
        )}
      </Inline>
    </>
  );
};

export default ShareLimit;
