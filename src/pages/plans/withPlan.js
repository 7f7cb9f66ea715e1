import { useTranslation } from 'react-i18next';

import { planApi } from '../../api/planApi';
import { useResource } from '../../hooks/useResource';
import { Page } from '../common/Page';
import { ResourceContent } from '../common/ScrollContent';

/** Wraps a page so that it renders only with `plan`, loaded from `route.params.planId`. */
export const withPlan = Component =>
  function PlanLoader({ navigation, route }) {
    const { t } = useTranslation();
    const resource = useResource(planApi.endpoints.getPlan, route.params.planId);

    return resource.data ? (
      <Component navigation={navigation} route={route} plan={resource.data} />
    ) : (
      <Page title={t('plans.plan')}>
        <ResourceContent resource={resource} />
      </Page>
    );
  };
