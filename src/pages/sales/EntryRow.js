import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { ListRow } from '../../widgets/ListRow';
import { Text } from '../../widgets/Text';
import { WriteStatusChip } from '../../widgets/WriteStatusChip';
import { FailedWriteActions } from '../common/FailedWriteActions';

/**
 * An entry from the server, or a queued one, which has a `write` and no detail page.
 * @param {'store' | 'product' | 'date'} [props.titleField] What tells this list's rows apart.
 */
export const EntryRow = memo(({ entry, titleField = 'store' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const membership = useMembership();
  const { write, isVoided } = entry;
  const isOwn = write || entry.enteredBy === membership?.uid;

  const titles = {
    store: entry.storeName,
    product: entry.product,
    date: format.day(entry.date, 'shortWeekday'),
  };
  const subtitle = format.details(
    titleField !== 'date' && format.day(entry.date),
    isOwn ? t('common.you') : format.personName(entry.authorName),
    entry.source === 'upload' && t('sales.entry.sources.upload'),
    isVoided ? t('sales.entry.voided') : entry.isCorrected && t('sales.entry.corrected')
  );
  const amount = (
    <View style={styles.amount}>
      <WriteStatusChip status={write?.status} />
      <Text
        variant="bodyStrong"
        color={isVoided ? 'secondaryText' : 'text'}
        style={[styles.value, isVoided && styles.voided]}
      >
        {titleField === 'product'
          ? format.amount(entry.value, entry)
          : format.value(entry.value, entry)}
      </Text>
    </View>
  );
  const openEntry = () => navigation.navigate(ROUTES.ENTRY, { entry });

  return (
    <>
      <ListRow
        title={titles[titleField]}
        subtitle={subtitle}
        trailing={amount}
        hasChevron={false}
        onPress={write ? undefined : openEntry}
      />
      {write?.status === 'failed' && (
        <View style={styles.failure}>
          <FailedWriteActions write={write} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  amount: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '60%',
  },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'right' },
  voided: { textDecorationLine: 'line-through' },
  failure: { marginTop: -spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
