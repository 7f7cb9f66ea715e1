import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAccessError } from '../../api/sendRequest';
import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useSearch } from '../../hooks/useSearch';
import { isPlanRunning } from '../../utilities/plans';
import { Chip, ChipBar } from '../../widgets/Chip';
import { EmptyState } from '../../widgets/EmptyState';
import { SearchField } from '../../widgets/SearchField';
import { TableHeader } from '../../widgets/table/TableHeader';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { withPlan } from '../plans/withPlan';
import { useStoreTable } from './useStoreTable';

/** The whole per-store table. It opens filtered with `route.params.hasNoRecentFigures`. */
export const PlanStoresPage = withPlan(({ plan, route }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { search, searchFieldProps } = useSearch();
  const [hasNoRecentFigures, setHasNoRecentFigures] = useState(route.params.hasNoRecentFigures);
  const { list, headerProps, renderRow } = useStoreTable(plan, { search, hasNoRecentFigures });
  const canFilter =
    isPlanRunning(plan) || hasNoRecentFigures || list.data?.noRecentFiguresCount > 0;
  // After a failed sort, the header leads back to the order that is cached.
  const hasHeader = list.data ? list.items.length > 0 : !isAccessError(list.error);
  const emptyKey = hasNoRecentFigures ? 'sales.stores.noneFlagged' : 'chains.noStores';

  const toolbar = (
    <View style={!canFilter && styles.searchOnly}>
      <SearchField placeholder={t('chains.store.search')} {...searchFieldProps} />
      {canFilter && (
        <ChipBar>
          <Chip
            label={t('sales.stores.allFilter')}
            isSelected={!hasNoRecentFigures}
            onPress={() => setHasNoRecentFigures(false)}
          />
          <Chip
            label={t('sales.stores.flaggedFilter')}
            isSelected={Boolean(hasNoRecentFigures)}
            onPress={() => setHasNoRecentFigures(true)}
          />
        </ChipBar>
      )}
    </View>
  );

  return (
    <Page
      title={t('chains.stores')}
      subtitle={format.details(plan.product, plan.chainName)}
      resource={list}
      toolbar={toolbar}
    >
      <View style={styles.table}>
        {hasHeader && <TableHeader {...headerProps} />}
        <PagedList
          layout="table"
          skeleton="figureRows"
          list={list}
          search={search}
          keyExtractor={({ storeId }) => storeId}
          renderItem={renderRow}
          emptyState={
            <EmptyState
              illustration={hasNoRecentFigures ? 'synced' : 'chains'}
              title={t(`${emptyKey}.title`)}
              message={t(`${emptyKey}.message`)}
            />
          }
        />
      </View>
    </Page>
  );
});

const styles = StyleSheet.create({
  searchOnly: { paddingBottom: spacing.md },
  table: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    flex: 1,
  },
});
