import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { salesApi } from '../../api/salesApi';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Card } from '../../widgets/Card';
import { CardNote } from '../../widgets/CardNote';
import { SectionHeader } from '../../widgets/SectionHeader';
import { TableHeader } from '../../widgets/table/TableHeader';
import { LoadState } from '../common/LoadState';
import { useStoreTable } from './useStoreTable';

const MAX_ROW_COUNT = 5;

/** The first rows of the per-store table. */
export const StoreTotalsCard = ({ plan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { list, headerProps, renderRow } = useStoreTable(plan);
  // The unsorted list keeps the count on screen while another order loads.
  const { storeCount } =
    usePagedList(salesApi.endpoints.listStoreTotals, { planId: plan.id }).data ?? {};

  return (
    <Card isFlush>
      <SectionHeader
        isInset
        title={t('chains.stores')}
        actionLabel={storeCount > 1 && t('sales.stores.all', { amount: format.number(storeCount) })}
        onAction={() => navigation.navigate(ROUTES.PLAN_STORES, { planId: plan.id })}
      />
      {storeCount === 0 && <CardNote>{t('sales.stores.empty')}</CardNote>}
      {storeCount > 0 && <TableHeader {...headerProps} />}
      {list.data === undefined && <LoadState isCompact resource={list} skeleton="figureRows" />}
      {list.items.slice(0, MAX_ROW_COUNT).map(renderRow)}
    </Card>
  );
};
