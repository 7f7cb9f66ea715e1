import { useTranslation } from 'react-i18next';

import { planApi } from '../../api/planApi';
import { useFormat, useToday } from '../../hooks/useFormat';
import { usePermissions } from '../../hooks/useMembership';
import { useResource } from '../../hooks/useResource';
import { getPlanStatus } from '../../utilities/plans';
import { ActionBar } from '../../widgets/ActionBar';
import { Banner } from '../../widgets/Banner';
import { Button } from '../../widgets/Button';
import { Deferred } from '../../widgets/Deferred';
import { OverflowMenu } from '../../widgets/OverflowMenu';
import { DetailPage } from '../common/DetailPage';
import { PlanUploadsCard } from '../imports/PlanUploadsCard';
import { UploadSalesButton } from '../imports/UploadSalesButton';
import { AddEntryButton } from '../sales/AddEntryButton';
import { EntriesCard, FailedEntriesCard } from '../sales/EntriesCard';
import { FlaggedStoresCard } from '../sales/FlaggedStoresCard';
import { SalesChartCard } from '../sales/SalesChartCard';
import { StoreTotalsCard } from '../sales/StoreTotalsCard';
import { PlanSummary } from './PlanSummary';
import { usePlanActions } from './usePlanActions';
import { usePlanText } from './usePlanText';

const MENU_ACTION_NAMES = {
  draft: ['copy', 'delete'],
  active: ['edit', 'copy', 'close'],
  closed: ['copy'],
};

const StatusBanner = ({ plan, status }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEditPlans } = usePermissions();

  if (status === 'draft')
    return <Banner icon="eye-off-outline" message={t('plans.notice.draft')} />;
  if (status === 'closed') {
    const message = t(canEditPlans ? 'plans.notice.closed' : 'errors.plan_closed');
    return <Banner icon="lock-outline" message={message} />;
  }
  return (
    plan.isReopened && (
      <Banner
        icon="lock-open-outline"
        message={t('plans.notice.reopened', { date: format.date(plan.closeDate, 'long') })}
      />
    )
  );
};

export const PlanPage = ({ route }) => {
  const { planId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const { canEditPlans } = usePermissions();
  const { describeScope } = usePlanText();
  const resource = useResource(planApi.endpoints.getPlan, planId);
  const plan = resource.data;
  const status = plan && getPlanStatus(plan, today);
  const actions = usePlanActions(plan);

  const menu = plan && canEditPlans && (
    <OverflowMenu
      title={plan.product}
      actions={MENU_ACTION_NAMES[status].map(name => actions[name])}
    />
  );

  const footers = {
    draft: (
      <ActionBar>
        <Button variant="outlined" {...actions.edit} />
        <Button {...actions.publish} />
      </ActionBar>
    ),
    active: (
      <ActionBar>
        <UploadSalesButton plan={plan} />
        <AddEntryButton planId={planId} />
      </ActionBar>
    ),
    closed: canEditPlans && (
      <ActionBar>
        <Button variant="outlined" {...actions.reopen} />
      </ActionBar>
    ),
  };

  return (
    <DetailPage
      kindTitle={t('plans.plan')}
      name={plan?.product}
      subtitle={plan && describeScope(plan)}
      resource={resource}
      headerActions={menu}
      footer={footers[status]}
    >
      {() => (
        <>
          <StatusBanner plan={plan} status={status} />
          <PlanSummary plan={plan} />
          {status !== 'draft' && (
            <>
              <FailedEntriesCard planId={planId} />
              <FlaggedStoresCard planId={planId} />
              <SalesChartCard plan={plan} />
              <Deferred>
                <StoreTotalsCard plan={plan} />
                <EntriesCard planId={planId} hasFailedEntries={false} />
              </Deferred>
            </>
          )}
          {plan.hasEntries && (
            <Deferred>
              <PlanUploadsCard plan={plan} />
            </Deferred>
          )}
        </>
      )}
    </DetailPage>
  );
};
