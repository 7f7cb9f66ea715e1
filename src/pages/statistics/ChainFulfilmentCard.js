import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { ProgressStatusChip } from '../../widgets/ProgressStatusChip';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { Touchable } from '../../widgets/Touchable';
import { PlanBar } from '../plans/PlanBar';
import { usePlanText } from '../plans/usePlanText';

const COLLAPSED_ROW_COUNT = 6;

const ChainBar = ({ row, hasDivider, onPress }) => {
  const format = useFormat();
  const { describeAmounts } = usePlanText();

  return (
    <Touchable onPress={onPress} style={[styles.row, hasDivider && styles.divider]}>
      <View style={styles.line}>
        <View style={styles.names}>
          <Text variant="bodyStrong">{row.name}</Text>
          <Text variant="caption" color="secondaryText">
            {row.detail}
          </Text>
        </View>
        <Text variant="title">{format.percent(row.fulfilmentPercent)}</Text>
      </View>
      <PlanBar plan={row} />
      <View style={[styles.line, styles.wrapping]}>
        <Text variant="caption" color="secondaryText" style={styles.amounts}>
          {describeAmounts(row)}
        </Text>
        <ProgressStatusChip status={row.progressStatus} />
      </View>
    </Touchable>
  );
};

/** @param {import('./statisticsRows').StatisticsRow[]} props.rows */
export const ChainFulfilmentCard = ({ rows, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded
    ? t('statistics.showFewer')
    : t('statistics.showAll', { amount: format.number(rows.length) });

  return (
    <Card isFlush>
      <SectionHeader isInset title={t('statistics.byChain')} />
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row, index) => (
        <ChainBar key={row.key} row={row} hasDivider={index > 0} onPress={() => onOpen(row)} />
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <View style={styles.divider}>
          <Button variant="text" label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  divider: { borderColor: colors.border, borderTopWidth: 1 },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  names: { flex: 1 },
  amounts: { flexShrink: 1 },
});
