import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Card } from '../../widgets/Card';
import { CardRows } from '../../widgets/CardRows';
import { SectionHeader } from '../../widgets/SectionHeader';
import { Text } from '../../widgets/Text';
import { Footnote } from './Footnote';

const MAX_ROW_COUNT = 4;

/**
 * A card of labelled lines.
 * @param {{key: string | number, label: string, text: string, detail?: string}[]} props.rows
 *   The first of `totalCount` lines.
 */
export const StripedListCard = ({ title, rows, totalCount, note }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isInline = !useIsLargeText();
  if (rows.length === 0) return null;
  const unlistedCount = totalCount - rows.length;
  const footer = unlistedCount > 0 && (
    <Footnote>{t('imports.more', { amount: format.number(unlistedCount) })}</Footnote>
  );

  const renderRow = ({ label, text, detail }, index) => (
    <View style={[styles.row, isInline && styles.inline, index % 2 === 0 && styles.stripe]}>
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
  );

  return (
    <Card isFlush>
      <SectionHeader isInset title={title} />
      <CardRows
        title={title}
        items={rows}
        maxRowCount={MAX_ROW_COUNT}
        renderItem={renderRow}
        footer={footer}
      />
      {Boolean(note) && <Footnote>{note}</Footnote>}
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
