import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { money, shortDay } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import ItemRow from "../item/ItemRow";
import { groupName, latestNote, othersName } from "../patterns/wording";
import PagedList from "../shell/PagedList";
import Screen from "../shell/Screen";
import useNow from "../store/useNow";
import useOverview from "../store/useOverview";
import usePagedQuery from "../store/usePagedQuery";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import Heading from "../ui/Heading";
import Row from "../ui/Row";
import Text from "../ui/Text";
import { listScope } from "./listScope";
import { answerCounts, totalFacts } from "./wording";

const SIDE_NAMES = { inside: groupName, outside: othersName };

const SectionHeading = ({ list, pattern, total, answers }) => {
  const lines = [
    totalFacts(total),
    answerCounts(answers),
    list === "inside" && latestNote(pattern),
  ];
  return (
    <View>
      <Heading>
        {pattern ? SIDE_NAMES[list](pattern) : t(`weekly.lists.${list}`)}
      </Heading>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="small" tone="muted">
          {line}
        </Text>
      ))}
    </View>
  );
};

const OutsidePurchase = ({ title, amountMinor, currency, date }) => (
  <Card flush>
    <Row
      label={title}
      value={money(amountMinor, currency)}
      detail={shortDay(date)}
    />
  </Card>
);

const typeOf = ({ list, item }) => {
  if (!item) return "heading";
  return list === "elsewhere" ? "purchase" : "item";
};

/** The items behind any figure, day or pattern. */
const ItemsScreen = () => {
  const now = useNow();
  const { currency } = useOverview("settings");
  const { name, title, query, args } = listScope(useLocalSearchParams(), {
    today: useOverview("today"),
    categories: useOverview("categories"),
  });
  const paged = usePagedQuery(query, { ...args, currency });

  const renderRow = ({ item: row }) => {
    const { list, item } = row;
    if (!item) return <SectionHeading {...row} />;
    if (list === "elsewhere") return <OutsidePurchase {...item} />;
    return (
      <ItemRow
        item={item}
        now={item.state === "waiting" ? now : null}
        screen={list === "ready" ? "Decide" : "ItemDetail"}
      />
    );
  };

  return (
    <Screen fixed title={title}>
      <PagedList
        {...paged}
        getItemType={typeOf}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="leaf-outline"
            title={t(`weekly.emptyLists.${name}`)}
            hint={t("weekly.emptyListHint")}
          />
        }
      />
    </Screen>
  );
};

export default ItemsScreen;
