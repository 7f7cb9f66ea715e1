import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTableLayout } from './columns';

const REVERSED_ORDERS = { asc: 'desc', desc: 'asc' };

/**
 * The column labels. A press sorts names from A and figures from the largest; another reverses it.
 * @param {import('./columns').Column[]} props.columns
 * @param {import('../../utilities/sorting').Sort} props.sort
 */
export const TableHeader = ({ columns, sort, onSort }) => {
  const { t } = useTranslation();
  const { cellStyles, isList } = useTableLayout(columns);

  return (
    <View style={styles.header}>
      {columns.map(({ key, label }, index) => {
        const isSorted = key === sort.sortBy;
        const firstOrder = index === 0 ? 'asc' : 'desc';
        const sortOrder = isSorted ? REVERSED_ORDERS[sort.sortOrder] : firstOrder;
        return (
          <Touchable
            key={key}
            aria-label={t(`common.sort.${isSorted ? sort.sortOrder : 'by'}`, { label })}
            onPress={() => onSort({ sortBy: key, sortOrder })}
            style={[styles.cell, isList ? styles.listCell : cellStyles[index]]}
          >
            <View style={styles.label}>
              <Text
                variant={isSorted ? 'captionStrong' : 'captionMedium'}
                color={isSorted ? 'text' : 'secondaryText'}
                style={[styles.text, index > 0 && styles.figureText]}
              >
                {label}
              </Text>
              {isSorted && (
                <Icon
                  name={sort.sortOrder === 'asc' ? 'arrow-up' : 'arrow-down'}
                  size={14}
                  color={colors.text}
                />
              )}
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
  listCell: { marginRight: spacing.lg, maxWidth: '100%' },
  label: { alignItems: 'center', flexDirection: 'row', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
  figureText: { textAlign: 'right' },
});
