import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ROUTES } from '../../navigation/routes';
import { Card } from '../../widgets/Card';
import { ProgressStatusChip } from '../../widgets/ProgressStatusChip';
import { SplitRow } from '../../widgets/SplitRow';
import { Text } from '../../widgets/Text';
import { QueuedSalesNote } from '../sales/QueuedSalesNote';
import { PlanBar } from './PlanBar';
import { usePlanText } from './usePlanText';

/**
 * A plan in a list.
 * @param {boolean} [props.hasPeriod] Gives its dates; otherwise, the time left.
 * @param {boolean} [props.hasChain] False on a chain's or a store's page. The card then says when
 *   its figures are those of all stores.
 * @param {boolean} [props.isRow] Drops the card's outline.
 */
export const PlanCard = memo(({ plan, hasPeriod = true, hasChain = true, isRow = false }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { describeAmounts, describePeriod, describeTiming } = usePlanText();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isPublished = plan.status !== 'draft';

  const details = (
    <Text variant="caption" color="secondaryText">
      {format.details(
        hasChain && plan.chainName,
        plan.storeName ?? (!hasChain && t('plans.allStores')),
        hasPeriod && describePeriod(plan),
        (!hasPeriod || plan.status === 'closed' || plan.isReopened) && describeTiming(plan)
      )}
    </Text>
  );

  return (
    <Card
      onPress={() => navigation.navigate(ROUTES.PLAN, { planId: plan.id })}
      style={isRow && styles.borderless}
    >
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="bodyStrong">{plan.product}</Text>
          {!isLargeText && details}
        </View>
        {isPublished && <Text variant="title">{format.percent(plan.fulfilmentPercent)}</Text>}
      </View>
      {isLargeText && details}
      {isPublished && <PlanBar plan={plan} />}
      <SplitRow>
        <Text variant="caption" color="secondaryText" style={styles.amounts}>
          {describeAmounts(plan)}
        </Text>
        <ProgressStatusChip status={plan.progressStatus} />
      </SplitRow>
      <QueuedSalesNote plan={plan} />
    </Card>
  );
});

const styles = StyleSheet.create({
  borderless: { borderRadius: 0, borderWidth: 0, paddingVertical: spacing.md },
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  names: { flex: 1 },
  amounts: { flexShrink: 1 },
});
