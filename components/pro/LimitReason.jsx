import { router } from "expo-router";
import { FREE_LIMIT } from "../../rules/tier";
import { readReady } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Text from "../ui/Text";

/** Why a save was refused, and the free way to make room. */
const LimitReason = () => {
  const [ready] = useQuery(readReady, { limit: 1 }) ?? [];
  const decide = () =>
    router.replace({ pathname: "/screens/Decide", params: { id: ready.id } });
  return (
    <>
      <Heading>{t("form.limit.title")}</Heading>
      <Text tone="muted">{t("form.limit.message", { limit: FREE_LIMIT })}</Text>
      {ready && (
        <Button
          kind="outline"
          label={t("form.limit.decide")}
          onPress={decide}
        />
      )}
    </>
  );
};

export default LimitReason;
