import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { planApi } from '../../api/planApi';
import { usePagedList } from '../../hooks/useResource';
import { ROUTES } from '../../navigation/routes';
import { Button } from '../../widgets/Button';
import { PreviewCard } from '../common/PreviewCard';
import { PlanCard } from './PlanCard';

/** The first plans in `scope`: `{chainId}` or `{storeId}`, whose `name` heads the whole list. */
export const PlansCard = ({ scope, name, canCreate = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = usePagedList(planApi.endpoints.listPlans, scope);

  return (
    <PreviewCard
      title={t('common.tabs.plans')}
      list={list}
      skeleton="figureRows"
      maxRowCount={3}
      renderItem={plan => <PlanCard isRow hasChain={false} plan={plan} />}
      emptyMessage={t(scope.chainId ? 'plans.noneForChain' : 'plans.noneForStore')}
      onSeeAll={() => navigation.navigate(ROUTES.SCOPED_PLANS, { scope, name })}
    >
      {canCreate && (
        <Button
          variant="text"
          icon="plus"
          label={t('plans.create')}
          onPress={() => navigation.navigate(ROUTES.PLAN_FORM, scope)}
        />
      )}
    </PreviewCard>
  );
};
