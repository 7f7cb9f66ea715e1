import { useTranslation } from 'react-i18next';

import { planApi } from '../../api/planApi';
import { useFormat, useToday } from '../../hooks/useFormat';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useResource } from '../../hooks/useResource';
import { Page } from '../common/Page';
import { ResourceContent } from '../common/ScrollContent';
import { PendingInviteBanner } from '../team/PendingInviteBanner';
import { ActivePlans } from './ActivePlans';
import { CountTiles } from './CountTiles';
import { OwnTasks } from './OwnTasks';
import { ReviewBanner } from './ReviewBanner';

export const DashboardPage = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const membership = useMembership();
  const { canCreateTasks, canReadPlans } = usePermissions();
  const resource = useResource(planApi.endpoints.getDashboard);
  const dashboard = resource.data;

  const header = dashboard && (
    <>
      {!dashboard.hasChains && <PendingInviteBanner />}
      <CountTiles dashboard={dashboard} />
      {canCreateTasks && <ReviewBanner />}
    </>
  );

  return (
    <Page
      title={t('common.tabs.dashboard')}
      subtitle={format.details(membership?.organisation.name, format.date(today, 'weekday'))}
      resource={resource}
    >
      {canReadPlans ? (
        <ActivePlans resource={resource} header={header} />
      ) : (
        <ResourceContent resource={resource} skeleton="dashboard">
          {() => (
            <>
              {header}
              <OwnTasks />
            </>
          )}
        </ResourceContent>
      )}
    </Page>
  );
};
