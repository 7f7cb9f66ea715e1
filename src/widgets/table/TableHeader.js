import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getNextSort, SORT_ICONS, useTableLayout } from './columns';
import { SortBar } from './SortBar';

/**
 * The column labels, which sort the table.
 * @param {import('./columns').Column[]} props.columns
 * @param {import('../../utilities/sorting').Sort} props.sort
 */
export const TableHeader = ({ columns, sort, onSort }) => {
  const { t } = useTranslation();
  const { cellStyles, isStacked, isList } = useTableLayout(columns);
  if (isList) return <SortBar columns={columns} sort={sort} onSort={onSort} />;

  return (
    <View style={styles.header}>
      {columns.map(({ key, label, fullLabel = label }, index) => {
        const isSorted = key === sort.sortBy;
        return (
          <Touchable
            key={key}
            aria-label={t(`common.sort.${isSorted ? sort.sortOrder : 'by'}`, { label: fullLabel })}
            onPress={() => onSort(getNextSort(columns, sort, key))}
            style={[styles.cell, cellStyles[index], isStacked && index === 0 && styles.firstLine]}
          >
            <View style={styles.label}>
              <Text
                variant={isSorted ? 'captionStrong' : 'captionMedium'}
                color={isSorted ? 'text' : 'secondaryText'}
                style={[styles.text, index > 0 && styles.figureText]}
              >
                {label}
              </Text>
              {isSorted && <Icon name={SORT_ICONS[sort.sortOrder]} size={14} color={colors.text} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg,
  },
  cell: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  firstLine: { justifyContent: 'flex-end' },
  label: { alignItems: 'center', flexDirection: 'row', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
  figureText: { textAlign: 'right' },
});
