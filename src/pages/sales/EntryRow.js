import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../hooks/useMembership';
import { ROUTES } from '../../navigation/routes';
import { ListRow } from '../../widgets/ListRow';
import { Text } from '../../widgets/Text';
import { WriteStatusChip } from '../../widgets/WriteStatusChip';
import { FailedWriteActions } from '../common/FailedWriteActions';

// Below this width, a badge leaves too little room for the title's words.
const MIN_REGULAR_WIDTH = 360;
// An amount up to this length stays beside any title.
const MAX_SHORT_AMOUNT_LENGTH = 6;
// The window width in dp that each character needs for a title and its amount to share a line.
const WINDOW_WIDTH_PER_CHARACTER = 11;

/**
 * An entry from the server, or a queued one, which has a `write` and no detail page.
 * @param {'store' | 'product' | 'date'} [props.titleField] What tells this list's rows apart.
 */
export const EntryRow = memo(({ entry, titleField = 'store' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const membership = useMembership();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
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
  const amountText =
    titleField === 'product' && entry.metric === 'units'
      ? format.amount(entry.value, entry)
      : format.columnValue(entry.value, entry);
  const lineWidth = (titles[titleField].length + amountText.length) * WINDOW_WIDTH_PER_CHARACTER;
  const isShort = !write && amountText.length <= MAX_SHORT_AMOUNT_LENGTH;
  const requiredWidth = write ? MIN_REGULAR_WIDTH : lineWidth;
  // With large text, every sum of money is stacked, so that a list's rows match.
  const isStacked = isLargeText
    ? !isShort || entry.metric === 'revenue'
    : !isShort && width < requiredWidth;
  const amount = (
    <View style={[styles.amount, !isStacked && styles.inlineAmount]}>
      <WriteStatusChip status={write?.status} />
      <Text
        variant="bodyStrong"
        color={isVoided ? 'secondaryText' : 'text'}
        style={[styles.value, isVoided && styles.voided]}
      >
        {amountText}
      </Text>
    </View>
  );
  const openEntry = () => navigation.navigate(ROUTES.ENTRY, { entry });

  return (
    <>
      <ListRow
        title={titles[titleField]}
        subtitle={subtitle}
        trailing={!isStacked && amount}
        hasChevron={false}
        onPress={write ? undefined : openEntry}
      >
        {isStacked && amount}
      </ListRow>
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
  },
  inlineAmount: { maxWidth: '50%' },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'right' },
  voided: { textDecorationLine: 'line-through' },
  failure: { marginTop: -spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
