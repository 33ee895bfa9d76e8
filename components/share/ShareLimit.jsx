import { FREE_LIMIT } from "../../rules/tier";
import { readReady } from "../../services/queries/items";
import { t } from "../../utils/i18n";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Heading from "../ui/Heading";
import Inline from "../ui/Inline";
import Text from "../ui/Text";

/** Says that the stash is full. `onLeave` is given the id of an item to decide, if that is the way out. */
const ShareLimit = ({ isKept, onLeave }) => {
  const [ready] = useQuery(readReady, { limit: 1 }) ?? [];
  const buttons = (
    <>
      <Button
        kind={isKept ? "primary" : "outline"}
        label={t("share.openApp")}
        onPress={() => onLeave()}
      />
      {ready && (
        <Button
          kind="text"
          label={t("form.limit.decide")}
          onPress={() => onLeave(ready.id)}
        />
      )}
    </>
  );
  return (
    <>
      <Heading variant="title">{t("form.limit.title")}</Heading>
      <Text role="alert" variant="small" tone="muted">
        {isKept ? t("share.kept") : t("share.limit", { limit: FREE_LIMIT })}
      </Text>
      {isKept ? buttons : <Inline>{buttons}</Inline>}
    </>
  );
};

export default ShareLimit;
