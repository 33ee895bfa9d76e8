import { StyleSheet } from "react-native";
import { readFacts } from "../../services/queries/decide";
import { t } from "../../utils/i18n";
import OpenLinkButton from "../item/OpenLinkButton";
import FactList from "../kept/FactList";
import { openScreen } from "../shell/routes";
import useCategory from "../store/useCategory";
import useOverview from "../store/useOverview";
import useQuery from "../store/useQuery";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import DoubtCard from "../worthIt/DoubtCard";
import chooseFacts from "./chooseFacts";

/** The facts and all that follows them. They arrive together, so that nothing shifts under a finger. */
const DecideEvidence = ({ item }) => {
  const pro = useOverview("pro");
  const today = useOverview("today");
  const settings = useOverview("settings");
  const category = useCategory(item.categoryId);
  const found = useQuery(readFacts, { id: item.id, pro, today });
  if (!found) return null;

  const facts = chooseFacts(found, { item, category, settings, today });
  return (
    <>
      {facts.length > 0 && (
        <Card style={styles.facts}>
          <FactList facts={facts} />
        </Card>
      )}
      <DoubtCard item={item} />
      <Inline style={styles.links}>
        <OpenLinkButton item={item} />
        <Button
          kind="text"
          icon="list-outline"
          label={t("item.details")}
          onPress={() =>
            openScreen("ItemDetail", { id: item.id, from: "Decide" })
          }
        />
      </Inline>
    </>
  );
};

const styles = StyleSheet.create({
  facts: { gap: 0, paddingVertical: 2 },
  links: { justifyContent: "center" },
});

export default DecideEvidence;
