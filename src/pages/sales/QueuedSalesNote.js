import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { sumValues } from '../../utilities/amounts';
import { StatusChip } from '../../widgets/StatusChip';
import { filterByWriteStatus, useQueuedEntries } from './useQueuedEntries';

/** The sales on this phone that the server's figures do not include yet. */
export const QueuedSalesNote = ({ plan, storeId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const entries = useQueuedEntries({ planId: plan.id, storeId });
  const pendingEntries = filterByWriteStatus(entries, 'pending');
  const failedCount = filterByWriteStatus(entries, 'failed').length;
  if (pendingEntries.length + failedCount === 0) return null;

  return (
    <View style={styles.row}>
      {pendingEntries.length > 0 && (
        <StatusChip
          icon="clock-outline"
          label={t('sales.pendingAmount', {
            amount: format.amount(sumValues(pendingEntries), plan),
          })}
        />
      )}
      {failedCount > 0 && (
        <StatusChip
          icon="alert-circle"
          tone="error"
          label={t('sales.failedCount', { count: failedCount })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
