import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../globalStyles';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { SectionHeader } from '../../widgets/SectionHeader';
import { LoadState } from './LoadState';

const FLOATING_BUTTON_CLEARANCE = 88;

const hasFailed = list => Boolean(list.error || list.hasNextPageFailed);

export const NextPageStatus = ({ list }) => {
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
      label={t(hasFailed(list) ? 'common.loadMoreFailed' : 'common.loadMore')}
      onPress={list.error ? list.refetch : list.fetchNextPage}
    />
  );
};

/**
 * A virtualised list of a `usePagedList` result, with every loading, error and empty state.
 * With `items`, `list` can also be a `useResource` result.
 *
 * @param {(item, index) => import('react').ReactNode} props.renderItem
 * @param {object[]} [props.items] Replaces `list.items`, for instance to add queued writes.
 * @param {'rows' | 'cards' | 'table'} [props.layout] Rows join into one card, cards stand apart,
 *   and a table's rows run from edge to edge.
 * @param {(item) => string} [props.getSectionTitle] Groups consecutive items under a heading.
 * @param {string} [props.search] With it, an empty list reads "No results".
 */
export const PagedList = ({
  list,
  items = list.items,
  renderItem,
  layout = 'rows',
  skeleton = layout,
  getSectionTitle,
  emptyState,
  search,
  header,
  hasFloatingButton = false,
  ...props
}) => {
  const { t } = useTranslation();

  const renderEmptyContent = () => {
    if (list.data === undefined) return <LoadState resource={list} skeleton={skeleton} />;
    if (!search) return emptyState;
    return (
      <EmptyState
        illustration="search"
        title={t('common.noResults.title')}
        message={t('common.noResults.message', { search })}
      />
    );
  };

  const isSameSection = (item, neighbour) =>
    neighbour !== undefined && getSectionTitle?.(item) === getSectionTitle?.(neighbour);

  const renderListItem = ({ item, index }) => {
    if (layout === 'table') return renderItem(item, index);
    const isFirst = !isSameSection(item, items[index - 1]);
    const isLast = !isSameSection(item, items[index + 1]);
    const rowStyle = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
    return (
      <View>
        {isFirst && getSectionTitle && (
          <View style={[styles.sectionHeader, index > 0 && styles.laterSectionHeader]}>
            <SectionHeader title={getSectionTitle(item)} />
          </View>
        )}
        <View style={layout === 'cards' ? styles.card : rowStyle}>{renderItem(item, index)}</View>
      </View>
    );
  };

  return (
    <FlatList
      data={items}
      renderItem={renderListItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={<NextPageStatus list={list} />}
      onEndReached={() => list.hasNextPage && !hasFailed(list) && list.fetchNextPage()}
      refreshControl={useRefreshControl()}
      windowSize={7}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        layout !== 'table' && styles.padded,
        hasFloatingButton && styles.aboveFloatingButton,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { padding: spacing.gutter, paddingTop: spacing.sm },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { padding: spacing.lg },
  sectionHeader: { marginBottom: spacing.sm },
  laterSectionHeader: { marginTop: spacing.lg },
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
