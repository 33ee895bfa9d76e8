import { FlashList } from "@shopify/flash-list";
import { createContext, use, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import CardSkeleton from "../skeleton/CardSkeleton";
import { GAP, GUTTER } from "../Theme";
import useColumnMargin from "../ui/useColumnMargin";
import WhileInFront from "./WhileInFront";

const Gap = () => <View style={styles.gap} />;
// Otherwise the list scrolls to follow a row when a filter or a change moves it.
const STAY_PUT = { disabled: true };

const RowCount = createContext(null);

// A row's layout can be reported after the list has shrunk, and FlashList throws on a row that it lacks.
const Cell = ({ index, onLayout, ...props }) => {
  const count = use(RowCount);
  return (
    <View
      onLayout={(event) => index < count.current && onLayout(event)}
      {...props}
    />
  );
};

/** A list of cards from `usePagedQuery`, for a `fixed` screen. Rows need an `id`. */
const PagedList = ({ rows, loadMore, header, empty, footer, ...props }) => {
  // The list spans a wide window, so that it scrolls from the margins too.
  const paddingHorizontal = useColumnMargin();
  const count = useRef(0);
  useLayoutEffect(() => {
    count.current = rows?.length ?? 0;
  });
  return (
    <WhileInFront>
      <RowCount value={count}>
        <FlashList
          CellRendererComponent={Cell}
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
      </RowCount>
    </WhileInFront>
  );
};

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: GAP },
  gap: { height: GAP },
});

export default PagedList;
