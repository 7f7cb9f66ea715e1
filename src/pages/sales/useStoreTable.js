import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { salesApi } from '../../api/salesApi';
import { useFormat, useToday } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { TableRow } from '../../widgets/table/TableRow';

const SERVER_SORT = { sortBy: 'actual', sortOrder: 'desc' };
// Longer amounts do not fit a narrow phone. A store's own page has the exact figure.
const MAX_AMOUNT_LENGTH = 13;
const DIGIT_WIDTH = 9.5;
const MIN_AMOUNT_WIDTHS = { units: 64, revenue: 80 };

const useColumns = (plan, rows, sort) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const hasDecimals = rows.some(({ actual }) => !Number.isInteger(actual ?? 0));
  const formatValue = hasDecimals ? format.columnValue : format.value;
  const isCompact = rows.some(
    ({ actual }) => formatValue(actual ?? 0, plan).length > MAX_AMOUNT_LENGTH
  );
  const formatActual = ({ actual }) => {
    if (actual === null) return null;
    return isCompact ? format.compactValue(actual, plan) : formatValue(actual, plan);
  };
  const formatLastEntry = ({ lastEntryDate }) => {
    if (!lastEntryDate) return t('sales.stores.never');
    return lastEntryDate === today ? t('common.today') : format.date(lastEntryDate, 'short', false);
  };
  const maxAmountLength = Math.max(0, ...rows.map(row => formatActual(row)?.length ?? 0));

  return [
    {
      key: 'storeName',
      label: t('chains.store.title'),
      getCell: ({ storeName, city, storeStatus }) => ({
        text: storeName,
        detail: format.details(city, storeStatus === 'closed' && t('chains.store.statuses.closed')),
      }),
    },
    {
      key: 'actual',
      label: t(`sales.stores.amount.${plan.metric}`),
      width: Math.max(MIN_AMOUNT_WIDTHS[plan.metric], maxAmountLength * DIGIT_WIDTH),
      getCell: row => ({ text: formatActual(row), isStrong: true }),
    },
    {
      key: 'sharePercent',
      label: t('sales.stores.share'),
      width: rows.some(({ sharePercent }) => sharePercent >= 100) ? 68 : 60,
      getCell: ({ sharePercent }) => ({
        text: sharePercent === null ? null : format.percent(sharePercent),
      }),
    },
    {
      key: 'lastEntryDate',
      label: t('sales.stores.lastEntryShort'),
      fullLabel: t('sales.stores.lastEntry'),
      // Its label fills the column, so the sort arrow needs more room.
      width: sort.sortBy === 'lastEntryDate' ? 90 : 78,
      getCell: row => ({
        text: formatLastEntry(row),
        warning: row.hasNoRecentFigures ? t('sales.stores.flagged') : undefined,
      }),
    },
  ];
};

/** Loads a plan's per-store table, sorted by the server, and returns its parts. */
export const useStoreTable = (plan, { search, hasNoRecentFigures } = {}) => {
  const navigation = useNavigation();
  const [sort, setSort] = useState(SERVER_SORT);
  const isServerSort = sort.sortBy === SERVER_SORT.sortBy && sort.sortOrder === 'desc';
  // Defaults are left out, so that the prefetched first page has the same cache key.
  const list = usePagedList(salesApi.endpoints.listStoreTotals, {
    planId: plan.id,
    search,
    hasNoRecentFigures: hasNoRecentFigures || undefined,
    ...(!isServerSort && sort),
  });
  const columns = useColumns(plan, list.items, sort);

  const openStore = ({ storeId, storeName }) =>
    navigation.navigate(ROUTES.PLAN_STORE, {
      planId: plan.id,
      store: { id: storeId, name: storeName },
    });

  return {
    list,
    headerProps: { columns, sort, onSort: setSort },
    renderRow: (row, index) => (
      <TableRow
        key={row.storeId}
        columns={columns}
        row={row}
        index={index}
        onPress={() => openStore(row)}
      />
    ),
  };
};
