import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { sundayOf, weekFromLink } from "../../rules/weekly";
import { shortDay } from "../../services/wording/format";
import { LIST_NAMES, readLists } from "../../services/queries/weekItems";
import { isDay } from "../../utils/dates";
import { t } from "../../utils/i18n";
import ItemRow from "../item/ItemRow";
import Screen from "../shell/Screen";
import useNow from "../store/useNow";
import useOverview from "../store/useOverview";
import usePagedQuery from "../store/usePagedQuery";
import EmptyState from "../ui/EmptyState";
import Heading from "../ui/Heading";
import PagedList from "../shell/PagedList";
import Text from "../ui/Text";
import { totalFacts, weekday, weekRange } from "./wording";

const EVERYTHING = ["skipped", "bought", "stashed"];

/** A link names a `day`, or a `week` and one of its lists. */
const scopeOf = ({ day, week, list }, today) => {
  if (isDay(day)) {
    const title = `${weekday(day)}, ${shortDay(day)}`;
    return { title, lists: EVERYTHING, from: day, to: day };
  }
  const from = weekFromLink(week, today);
  const to = sundayOf(from);
  return {
    title:
      list === "kept"
        ? t("weekly.upTo", { day: shortDay(to) })
        : weekRange(from),
    lists: LIST_NAMES.includes(list) ? [list] : EVERYTHING,
    from,
    to,
  };
};

/** The items behind a figure or a day of the weekly summary. */
const WeekItemsScreen = () => {
  const now = useNow();
  const { currency } = useOverview("settings");
  const { title, ...scope } = scopeOf(
    useLocalSearchParams(),
    useOverview("today"),
  );
  const paged = usePagedQuery(readLists, { ...scope, currency });

  const renderRow = ({ item: { item, list, total } }) =>
    item ? (
      <ItemRow item={item} now={item.state === "waiting" ? now : null} />
    ) : (
      <View>
        <Heading>{t(`weekly.lists.${list}`)}</Heading>
        <Text variant="small" tone="muted">
          {totalFacts(total)}
        </Text>
      </View>
    );

  return (
    <Screen fixed title={title}>
      <PagedList
        {...paged}
        getItemType={({ item }) => (item ? "item" : "heading")}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="leaf-outline"
            title={t("weekly.noItems")}
            hint={t("weekly.noItemsHint")}
          />
        }
      />
    </Screen>
  );
};

export default WeekItemsScreen;
