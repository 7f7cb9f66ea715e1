import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { EmptyState } from '../../widgets/EmptyState';

/** Leads a manager to the next step: a first chain, then a plan. */
export const NoPlansState = ({ title, hasChains = true }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEditPlans } = usePermissions();

  if (canEditPlans && !hasChains) {
    return (
      <EmptyState
        illustration="chains"
        title={t('plans.firstChain.title')}
        message={t('chains.empty.message')}
        actionLabel={t('chains.empty.action')}
        onAction={() => navigation.navigate(ROUTES.CHAIN_FORM)}
      />
    );
  }
  return (
    <EmptyState
      illustration="plans"
      title={title}
      message={t(canEditPlans ? 'plans.empty.message' : 'plans.empty.readerMessage')}
      actionLabel={canEditPlans && t('plans.create')}
      onAction={() => navigation.navigate(ROUTES.PLAN_FORM)}
    />
  );
};
