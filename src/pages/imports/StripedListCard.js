import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { Footnote } from './Footnote';

const COLLAPSED_ROW_COUNT = 4;

/**
 * A card of labelled lines that starts collapsed.
 * @param {{key: string | number, label: string, text: string, detail?: string}[]} props.rows
 *   The first of `totalCount` lines.
 */
export const StripedListCard = ({ title, rows, totalCount, note }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isInline = !useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const unlistedCount = totalCount - rows.length;
  const isComplete = visibleRows.length === rows.length;
  const notes = [
    isComplete && unlistedCount > 0 && t('imports.more', { amount: format.number(unlistedCount) }),
    note,
  ].filter(Boolean);

  return (
    <Card isFlush>
      <SectionHeader isInset title={title} />
      {visibleRows.map(({ key, label, text, detail }, index) => (
        <View
          key={key}
          style={[styles.row, isInline && styles.inline, index % 2 === 0 && styles.stripe]}
        >
          <Text variant="caption" color="secondaryText" style={isInline && styles.label}>
            {label}
          </Text>
          <View style={isInline && styles.text}>
            <Text>{text}</Text>
            {Boolean(detail) && (
              <Text variant="caption" color="secondaryText">
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
      {!isComplete && (
        <Button variant="text" label={t('imports.showMore')} onPress={() => setIsExpanded(true)} />
      )}
      {notes.length > 0 && <Footnote>{notes.join(' ')}</Footnote>}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  inline: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  stripe: { backgroundColor: colors.tableStripe },
  label: { maxWidth: '35%', minWidth: 60 },
  text: { flex: 1 },
});
