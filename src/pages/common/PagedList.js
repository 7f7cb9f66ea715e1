import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { LoadState } from './LoadState';

const FLOATING_BUTTON_CLEARANCE = 88;

const NextPageStatus = ({ list }) => {
  const { t } = useTranslation();
  if (!list.hasNextPage) return null;
  return list.isFetching ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.footer}
    />
  ) : (
    <Button
      variant="text"
      label={t(list.error ? 'common.loadMoreFailed' : 'common.loadMore')}
      onPress={list.error ? list.refetch : list.fetchNextPage}
    />
  );
};

/**
 * A virtualised list of a `usePagedList` result, with every loading, error and empty state.
 *
 * @param {(item, index) => import('react').ReactNode} props.renderItem
 * @param {object[]} [props.items] Replaces `list.items`, for instance to add queued writes.
 * @param {'rows' | 'cards'} [props.layout] Rows join into one card; cards stand apart.
 * @param {string} [props.search] With it, an empty list reads "No results".
 */
export const PagedList = ({
  list,
  items = list.items,
  renderItem,
  layout = 'rows',
  emptyState,
  search,
  header,
  hasFloatingButton = false,
  ...props
}) => {
  const { t } = useTranslation();

  const renderEmptyContent = () => {
    if (list.data === undefined) return <LoadState resource={list} skeleton={layout} />;
    if (!search) return emptyState;
    return (
      <EmptyState
        illustration="search"
        title={t('common.noResults.title')}
        message={t('common.noResults.message', { search })}
      />
    );
  };

  const getItemStyle = index =>
    layout === 'cards'
      ? styles.card
      : [styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow];

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View style={getItemStyle(index)}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={<NextPageStatus list={list} />}
      onEndReached={() => !list.error && list.fetchNextPage()}
      refreshControl={useRefreshControl()}
      windowSize={7}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter, paddingTop: spacing.sm },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { padding: spacing.lg },
  card: { marginBottom: spacing.md },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 0,
    borderWidth: 1,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
