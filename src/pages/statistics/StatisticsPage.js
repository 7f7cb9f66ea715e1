import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { statisticsApi } from '../../api/statisticsApi';
import { useFormat } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/useMembership';
import { useOwnChainName } from '../../hooks/useOwnChainName';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { ActionBar } from '../../widgets/ActionBar';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { SectionHeader } from '../../widgets/SectionHeader';
import { SegmentedControl } from '../../widgets/SegmentedControl';
import { TableHeader } from '../../widgets/table/TableHeader';
import { TableRow } from '../../widgets/table/TableRow';
import { Text } from '../../widgets/Text';
import { Page } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { ChainFulfilmentCard } from './ChainFulfilmentCard';
import { StatisticsFilters } from './StatisticsFilters';
import { buildPlanOptions, buildStatisticsView, sortStatisticsRows } from './statisticsRows';
import { TaskRates } from './TaskRates';
import { useExportReport } from './useExportReport';
import { useStatisticsColumns } from './useStatisticsColumns';
import { useStatisticsFilter } from './useStatisticsFilter';

const TABLE_NAMES = ['plan', 'chain'];
const DEFAULT_SORT = { sortBy: 'fulfilmentPercent', sortOrder: 'desc' };
const HEADER_ITEM = { key: 'header' };
// The list's own header has index 0, so this is `HEADER_ITEM`.
const STICKY_INDICES = [1];

const TableHeading = ({ tableName, onChange }) => {
  const { t } = useTranslation();
  const options = TABLE_NAMES.map(value => ({ value, label: t(`statistics.tables.${value}`) }));
  return (
    <>
      <SectionHeader title={t('statistics.table')}>
        <SegmentedControl
          label={t('statistics.table')}
          options={options}
          value={tableName}
          onChange={onChange}
        />
      </SectionHeader>
      <Text variant="caption" color="secondaryText">
        {t('statistics.method')}
      </Text>
    </>
  );
};

export const StatisticsPage = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEditPlans } = usePermissions();
  const ownChainName = useOwnChainName();
  const filter = useStatisticsFilter();
  const [tableName, setTableName] = useState(TABLE_NAMES[0]);
  const [sort, setSort] = useState(DEFAULT_SORT);

  const { getStatistics } = statisticsApi.endpoints;
  const query = { ...filter.period, chainId: filter.chain?.value };
  // The same request as `resource` until a plan is chosen; it keeps the picker's list whole.
  const allPlans = useResource(getStatistics, query).data;
  const resource = useResource(getStatistics, { ...query, planId: filter.plan?.value });
  const { data } = resource;

  const planOptions = useMemo(() => buildPlanOptions(allPlans, format), [allPlans, format]);
  const view = useMemo(() => data && buildStatisticsView(data, { t, format }), [data, t, format]);
  const tableRows = useMemo(
    () => sortStatisticsRows(view?.rows[tableName] ?? [], sort),
    [view, tableName, sort]
  );
  const columns = useStatisticsColumns(t(`statistics.${tableName}`), tableRows);
  const hasRows = tableRows.length > 0;

  const [exportReport, isExporting] = useExportReport({
    ...view,
    tableName,
    tableRows,
    sort,
    period: filter.period,
    chainName: filter.plan?.chainName ?? filter.chain?.label ?? ownChainName,
    planName: filter.plan?.label,
    fetchedAt: resource.fetchedAt,
  });

  const openRow = ({ planId, chainId }) =>
    planId
      ? navigation.navigate(ROUTES.PLAN, { planId })
      : navigation.navigate(ROUTES.CHAIN, { chainId });

  const renderItem = (item, index) =>
    item === HEADER_ITEM ? (
      <TableHeader columns={columns} sort={sort} onSort={setSort} />
    ) : (
      <TableRow columns={columns} row={item} index={index - 1} onPress={() => openRow(item)} />
    );

  const header = view && (
    <>
      <TaskRates rates={view.taskRates} />
      {hasRows && <ChainFulfilmentCard rows={view.rows.chain} onOpen={openRow} />}
      {hasRows && <TableHeading tableName={tableName} onChange={setTableName} />}
    </>
  );

  const footer = (hasRows || data?.tasks.taskCount > 0) && (
    <ActionBar>
      <Button
        icon="file-export-outline"
        label={t(isExporting ? 'statistics.exporting' : 'statistics.export')}
        isLoading={isExporting}
        onPress={exportReport}
      />
    </ActionBar>
  );

  return (
    <Page
      title={t('statistics.title')}
      subtitle={format.period(query.startDate, query.endDate)}
      resource={resource}
      toolbar={<StatisticsFilters filter={filter} planOptions={planOptions} />}
      footer={footer}
    >
      <PagedList
        list={resource}
        items={hasRows ? [HEADER_ITEM, ...tableRows] : []}
        renderItem={renderItem}
        header={header}
        skeleton="cards"
        stickyHeaderIndices={hasRows ? STICKY_INDICES : undefined}
        // Android's view clipping fails when the sticky rows change.
        removeClippedSubviews={false}
        emptyState={
          <EmptyState
            illustration="plans"
            title={t('statistics.empty.title')}
            message={t('statistics.empty.message')}
            actionLabel={canEditPlans && t('plans.create')}
            onAction={() => navigation.navigate(ROUTES.PLAN_FORM)}
          />
        }
      />
    </Page>
  );
};
