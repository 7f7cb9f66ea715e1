import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { ROUTES } from '../../navigation/routes';
import { Button } from '../../widgets/Button';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { PagedList } from '../common/PagedList';
import { NoPlansState } from '../plans/NoPlansState';
import { PlanCard } from '../plans/PlanCard';

// As many cards as a tall phone shows, so that the app's first screen renders no more than that.
const INITIAL_CARD_COUNT = 5;

const PlansHeading = ({ dashboard }) => {
  // A response cached by an earlier release has no `notStartedPlanCount`.
  const { activePlanCount, onTrackPlanCount, notStartedPlanCount = 0 } = dashboard;
  const startedPlanCount = activePlanCount - notStartedPlanCount;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <SectionHeader title={t('dashboard.activePlans')}>
      {startedPlanCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('dashboard.onTrackCount', {
            amount: format.number(onTrackPlanCount),
            total: format.number(startedPlanCount),
          })}
        </Text>
      )}
    </SectionHeader>
  );
};

/** The Dashboard's list of plans, below `header`. */
export const ActivePlans = ({ resource, header }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { plans = [], hasChains, activePlanCount = 0 } = resource.data ?? {};

  const seeAllButton = activePlanCount > plans.length && (
    <Button
      variant="text"
      label={t('dashboard.seeAllPlans', { total: format.number(activePlanCount) })}
      onPress={() => navigation.navigate(ROUTES.PLANS)}
    />
  );

  return (
    <PagedList
      list={resource}
      items={plans}
      layout="cards"
      skeleton="dashboard"
      renderItem={plan => <PlanCard plan={plan} hasPeriod={false} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      header={
        header && (
          <>
            {header}
            {plans.length > 0 && <PlansHeading dashboard={resource.data} />}
          </>
        )
      }
      ListFooterComponent={seeAllButton}
      emptyState={<NoPlansState title={t('dashboard.noActivePlans')} hasChains={hasChains} />}
    />
  );
};
