import { useTranslation } from 'react-i18next';

import { salesApi } from '../../api/salesApi';
import { isAccessError } from '../../api/sendRequest';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useResource } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { sumValues } from '../../utilities/amounts';
import { getPlanStatus } from '../../utilities/plans';
import { ActionBar } from '../../widgets/ActionBar';
import { Card } from '../../widgets/Card';
import { IconButton } from '../../widgets/IconButton';
import { KeyFigures } from '../../widgets/KeyFigures';
import { Skeleton } from '../../widgets/Skeleton';
import { DetailPage } from '../common/DetailPage';
import { withPlan } from '../plans/withPlan';
import { AddEntryButton } from './AddEntryButton';
import { EntriesCard } from './EntriesCard';
import { QueuedSalesNote } from './QueuedSalesNote';
import { SalesChartCard } from './SalesChartCard';

const StoreSummary = ({ plan, store, dailyTotals }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actual = sumValues(dailyTotals);
  // The two responses can differ in age.
  const sharePercent = actual && Math.min((actual * 100) / plan.actual, 100);

  return (
    <Card>
      <KeyFigures
        figures={[
          { label: t(`plans.metrics.${plan.metric}`), value: format.value(actual, plan) },
          { label: t('sales.stores.shareOfSales'), value: format.percent(sharePercent) },
          { label: t('sales.stores.lastEntry'), value: format.day(dailyTotals.at(-1).date) },
        ]}
      />
      <QueuedSalesNote plan={plan} storeId={store.id} />
    </Card>
  );
};

/** The sales of `route.params.store` (`{id, name}`) within a plan. */
export const PlanStorePage = withPlan(({ plan, navigation, route }) => {
  const { store } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const resource = useResource(salesApi.endpoints.listDailyTotals, {
    planId: plan.id,
    storeId: store.id,
  });
  const dailyTotals = resource.data?.items ?? [];

  const storeButton = (
    <IconButton
      icon="store-outline"
      label={t('sales.stores.details')}
      onPress={() => navigation.navigate(ROUTES.STORE, { storeId: store.id })}
    />
  );
  const footer = getPlanStatus(plan, today) === 'active' && (
    <ActionBar>
      <AddEntryButton planId={plan.id} store={store} />
    </ActionBar>
  );

  return (
    <DetailPage
      kindTitle={t('chains.store.title')}
      name={store.name}
      subtitle={format.details(
        plan.product,
        format.nonBreakingPeriod(plan.startDate, plan.endDate)
      )}
      resource={resource}
      // Each card has its own load state, so that queued entries show when nothing is cached.
      contentResource={isAccessError(resource.error) ? resource : { data: plan }}
      headerActions={storeButton}
      footer={footer}
    >
      {() => (
        <>
          {!resource.data && resource.isFetching && <Skeleton shape="tiles" />}
          {dailyTotals.length > 0 && (
            <StoreSummary plan={plan} store={store} dailyTotals={dailyTotals} />
          )}
          <SalesChartCard plan={plan} store={store} />
          <EntriesCard planId={plan.id} store={store} />
        </>
      )}
    </DetailPage>
  );
});
