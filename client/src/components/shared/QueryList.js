import { FlatList, StyleSheet, View } from "react-native";

import { loadNextPage } from "../../hooks/sessionQueries";
import { colors, radii, spacing } from "../../styles/theme";
import NextPageIndicator from "./NextPageIndicator";
import PullToRefresh from "./PullToRefresh";
import QueryBoundary from "./QueryBoundary";
import ScrollContent from "./ScrollContent";

const getDefaultItems = (data) => data.items ?? data;

/**
 * A virtualized list with every state of `query`: skeleton, error, `empty`, pull to refresh and
 * paging. `isGrouped` draws the rows as one card. `header` and `footer` need at least one item.
 */
const QueryList = ({
  query,
  getItems = getDefaultItems,
  renderItem,
  header,
  footer,
  empty,
  isGrouped,
  skeleton,
}) => {
  const renderList = (items) => (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View
          style={
            isGrouped
              ? [
                  styles.groupedRow,
                  index === 0 && styles.firstRow,
                  index === items.length - 1 && styles.lastRow,
                ]
              : styles.card
          }
        >
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={query.hasNextPage ? <NextPageIndicator query={query} /> : footer}
      onEndReached={() => loadNextPage(query)}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {(data) => {
        const items = getItems(data);
        return items.length > 0 ? (
          renderList(items)
        ) : (
          <ScrollContent onRefresh={query.refetch}>{empty}</ScrollContent>
        );
      }}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  card: { marginBottom: spacing.md },
  groupedRow: {
    overflow: "hidden",
    backgroundColor: colors.white,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.neutral[200],
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

export default QueryList;
