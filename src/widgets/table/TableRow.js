import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTableLayout } from './columns';

const MISSING_TEXT = '–';

const getTextProps = ({ text, isStrong, warning }) => {
  if (warning) return { variant: 'captionStrong', color: 'warning' };
  if (isStrong && text) return { variant: 'bodyStrong' };
  return { variant: 'caption', color: 'secondaryText' };
};

// A figure may wrap between words, but shrinks instead of breaking inside a number.
const countLines = ({ text }) => (text?.includes(' ') ? 2 : 1);

const NameCell = ({ cell }) => (
  <View style={styles.name}>
    <Text variant="bodyMedium">{cell.text}</Text>
    {Boolean(cell.detail) && (
      <Text variant="caption" color="secondaryText">
        {cell.detail}
      </Text>
    )}
  </View>
);

const Figure = ({ cell }) => (
  <View style={styles.figure}>
    {Boolean(cell.warning) && <Icon name="alert" size={13} color={colors.warning} />}
    <Text
      {...getTextProps(cell)}
      adjustsFontSizeToFit
      numberOfLines={countLines(cell)}
      style={styles.figureText}
    >
      {cell.text ?? MISSING_TEXT}
    </Text>
  </View>
);

/**
 * A table's row, striped by its `index`. Screen readers get it as one sentence.
 * @param {import('./columns').Column[]} props.columns
 */
export const TableRow = ({ columns, row, index: rowIndex, onPress }) => {
  const { t } = useTranslation();
  const { cellStyles, isList } = useTableLayout(columns);
  const cells = columns.map(({ key, label, fullLabel = label, getCell }) => ({
    key,
    label: fullLabel,
    ...getCell(row),
  }));
  const [nameCell, ...figureCells] = cells;
  const Container = onPress ? Touchable : View;
  const description = cells
    .flatMap(({ label, text, detail, warning }, index) => [
      index === 0 ? text : `${label}: ${text ?? t('common.noValue')}`,
      detail,
      warning,
    ])
    .filter(Boolean)
    .join(', ');

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={description}
      onPress={onPress}
      style={[styles.row, rowIndex % 2 === 0 && styles.stripe]}
    >
      <View style={isList ? styles.listLine : cellStyles[0]}>
        <NameCell cell={nameCell} />
      </View>
      {figureCells.map((cell, index) => (
        <View key={cell.key} style={isList ? styles.listLine : cellStyles[index + 1]}>
          {isList && (
            <Text variant="caption" color="secondaryText">
              {cell.label}
            </Text>
          )}
          <Figure cell={cell} />
        </View>
      ))}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    rowGap: spacing.xs,
  },
  stripe: { backgroundColor: colors.tableStripe },
  listLine: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    width: '100%',
  },
  name: { maxWidth: '100%' },
  figure: { alignItems: 'center', flexDirection: 'row', gap: 2, maxWidth: '100%' },
  figureText: { flexShrink: 1, fontVariant: ['tabular-nums'], textAlign: 'right' },
});
