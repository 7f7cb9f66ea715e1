import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../../widgets/Card';
import { FulfilmentBar } from '../../widgets/FulfilmentBar';
import { Icon } from '../../widgets/Icon';
import { Text } from '../../widgets/Text';
import { CountRow } from './CountRow';

/** The plan's fulfilment before and after the upload, and what happens to its figures. */
export const OutcomeCard = ({ plan, preview: { summary, rows }, outcome }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const before = format.percent(summary.fulfilmentPercentBefore);
  const after = format.percent(outcome.fulfilmentPercent);
  const counts = [
    { name: 'new', count: outcome.newCount },
    outcome.addedCount > 0
      ? { name: 'added', count: outcome.addedCount }
      : { name: 'replaced', count: outcome.replacedCount },
    { name: 'unchanged', count: outcome.unchangedCount },
    { name: 'invalid', count: rows.invalidCount, isProblem: true },
  ];

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('imports.sales.fulfilmentChange', { before, after })}
      >
        <Text variant="caption" color="secondaryText">
          {t('imports.sales.fulfilmentAfter')}
        </Text>
        <View style={styles.change}>
          <Text variant="heading" color="secondaryText">
            {before}
          </Text>
          <Icon name="arrow-right" />
          <Text variant="headline">{after}</Text>
        </View>
      </View>
      <FulfilmentBar
        percent={Math.min(summary.fulfilmentPercentBefore, outcome.fulfilmentPercent)}
        projectedPercent={Math.max(summary.fulfilmentPercentBefore, outcome.fulfilmentPercent)}
        expectedPercent={plan.expectedPercent}
        status={plan.progressStatus}
      />
      <Text color="secondaryText">
        {t('imports.sales.ofTarget', {
          actual: format.value(outcome.actual, plan),
          target: format.amount(plan.target, plan),
        })}
      </Text>
      <CountRow counts={counts} />
      {rows.acceptedCount > outcome.newCount + summary.overlapCount && (
        <Text variant="caption" color="secondaryText">
          {t('imports.sales.summed')}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  change: { alignItems: 'center', columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap' },
});
