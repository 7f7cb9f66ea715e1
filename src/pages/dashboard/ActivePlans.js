import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { ROUTES } from '../../navigation/routes';
import { Button } from '../../widgets/Button';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { NoPlansState } from '../plans/NoPlansState';
import { PlanCard } from '../plans/PlanCard';

export const ActivePlans = ({ dashboard }) => {
  const { plans, hasChains, activePlanCount, onTrackPlanCount } = dashboard;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const total = format.number(activePlanCount);

  if (plans.length === 0) {
    return <NoPlansState title={t('dashboard.noActivePlans')} hasChains={hasChains} />;
  }
  return (
    <>
      <SectionHeader title={t('dashboard.activePlans')}>
        <Text variant="caption" color="secondaryText">
          {t('dashboard.onTrackCount', { amount: format.number(onTrackPlanCount), total })}
        </Text>
      </SectionHeader>
      {plans.map(plan => (
        <PlanCard key={plan.id} plan={plan} hasPeriod={false} />
      ))}
      {activePlanCount > plans.length && (
        <Button
          variant="text"
          label={t('dashboard.seeAllPlans', { total })}
          onPress={() => navigation.navigate(ROUTES.PLANS)}
        />
      )}
    </>
  );
};
