import { StyleSheet, View } from "react-native";
import { allAmounts, categoryName } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import useOverview from "../store/useOverview";
import { GAP, GUTTER } from "../Theme";
import Bar from "../ui/Bar";
import Inline from "../ui/Inline";
import Section from "../ui/Section";
import Text from "../ui/Text";

const TONES = { spent: "edge", kept: "accent" };

const CategoryBars = ({ summary: { categories, peak } }) => {
  const known = useOverview("categories");
  // While another tab is in front, the summary can still name a category that was deleted there.
  const rows = categories.flatMap((totals) => {
    const category = known.find(({ id }) => id === totals.id);
    return category ? [{ ...totals, name: categoryName(category) }] : [];
  });
  if (rows.length === 0) return null;

  return (
    <Section title={t("spending.byCategory")}>
      {rows.map((row) => (
        <View
          key={row.id}
          accessible
          testID={`category-${row.name}`}
          style={styles.category}
        >
          <Text weight="semibold">{row.name}</Text>
          {Object.entries(TONES).map(([kind, tone]) => (
            <View key={kind} style={styles.bar}>
              <Inline spread>
                <Text variant="small" tone="muted">
                  {t(`spending.${kind}`)}
                </Text>
                <Text variant="small" weight="semibold" amount>
                  {allAmounts(row[kind])}
                </Text>
              </Inline>
              <Bar share={row[kind].minor / peak} tone={tone} />
            </View>
          ))}
        </View>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  category: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: GAP },
  bar: { gap: 2 },
});

export default CategoryBars;
