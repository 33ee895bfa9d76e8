import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import CardSkeleton from "../skeleton/CardSkeleton";
import { GAP, GUTTER } from "../Theme";
import useColumnMargin from "../ui/useColumnMargin";

const Gap = () => <View style={styles.gap} />;
// Otherwise the list scrolls to follow a row when a filter or a change moves it.
const STAY_PUT = { disabled: true };

/** A list of cards from `usePagedQuery`, for a `fixed` screen. Rows need an `id`. `wide` makes room for `Columns`. */
const PagedList = ({
  rows,
  loadMore,
  header,
  empty,
  footer,
  wide,
  ...props
}) => {
  // The list spans a wide window, so that it scrolls from the margins too.
  const paddingHorizontal = useColumnMargin(wide);
  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={rows ? empty : <CardSkeleton />}
      ListFooterComponent={footer}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingVertical: GUTTER, paddingHorizontal }}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: GAP },
  gap: { height: GAP },
});

export default PagedList;
