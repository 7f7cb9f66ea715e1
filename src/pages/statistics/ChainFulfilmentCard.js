import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../../widgets/Card';
import { CardRows } from '../../widgets/CardRows';
import { ProgressStatusChip } from '../../widgets/ProgressStatusChip';
import { SectionHeader } from '../../widgets/SectionHeader';
import { SplitRow } from '../../widgets/SplitRow';
import { Text } from '../../widgets/Text';
import { Touchable } from '../../widgets/Touchable';
import { PlanBar } from '../plans/PlanBar';
import { usePlanText } from '../plans/usePlanText';

const MAX_ROW_COUNT = 6;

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
      <SplitRow>
        <Text variant="caption" color="secondaryText" style={styles.amounts}>
          {describeAmounts(row)}
        </Text>
        <ProgressStatusChip status={row.progressStatus} />
      </SplitRow>
    </Touchable>
  );
};

/** @param {import('./statisticsRows').StatisticsRow[]} props.rows */
export const ChainFulfilmentCard = ({ rows, onOpen }) => {
  const { t } = useTranslation();
  const title = t('statistics.byChain');

  return (
    <Card isFlush>
      <SectionHeader isInset title={title} />
      <CardRows
        title={title}
        items={rows}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={(row, index, onPress) => (
          <ChainBar row={row} hasDivider={index > 0} onPress={onPress} />
        )}
        onOpenItem={onOpen}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  divider: { borderColor: colors.border, borderTopWidth: 1 },
  line: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  names: { flex: 1 },
  amounts: { flexShrink: 1 },
});
