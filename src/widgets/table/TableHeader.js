import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, TOUCH_TARGET_SIZE } from '../../globalStyles';
import { Chip, ChipBar } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTableLayout } from './columns';

const REVERSED_ORDERS = { asc: 'desc', desc: 'asc' };
const SORT_ICONS = { asc: 'arrow-up', desc: 'arrow-down' };

/**
 * The column labels. A press sorts names from A and figures from the largest; another reverses it.
 * A table laid out as a list has no columns to label, so it is sorted with chips.
 * @param {import('./columns').Column[]} props.columns
 * @param {import('../../utilities/sorting').Sort} props.sort
 */
export const TableHeader = ({ columns, sort, onSort }) => {
  const { t } = useTranslation();
  const { cellStyles, isList } = useTableLayout(columns);

  const renderColumn = ({ key, label }, index) => {
    const isSorted = key === sort.sortBy;
    const icon = isSorted && SORT_ICONS[sort.sortOrder];
    const firstOrder = index === 0 ? 'asc' : 'desc';
    const sortOrder = isSorted ? REVERSED_ORDERS[sort.sortOrder] : firstOrder;
    const buttonProps = {
      'aria-label': t(`common.sort.${isSorted ? sort.sortOrder : 'by'}`, { label }),
      onPress: () => onSort({ sortBy: key, sortOrder }),
    };

    return isList ? (
      <Chip key={key} isButton label={label} icon={icon} isSelected={isSorted} {...buttonProps} />
    ) : (
      <Touchable key={key} style={[styles.cell, cellStyles[index]]} {...buttonProps}>
        <View style={styles.label}>
          <Text
            variant={isSorted ? 'captionStrong' : 'captionMedium'}
            color={isSorted ? 'text' : 'secondaryText'}
            style={[styles.text, index > 0 && styles.figureText]}
          >
            {label}
          </Text>
          {icon && <Icon name={icon} size={14} color={colors.text} />}
        </View>
      </Touchable>
    );
  };

  return (
    <View style={[styles.header, !isList && styles.columns]}>
      {isList ? (
        <ChipBar>
          <Text variant="caption" color="secondaryText" style={styles.sortLabel}>
            {t('common.sort.label')}
          </Text>
          {columns.map(renderColumn)}
        </ChipBar>
      ) : (
        columns.map(renderColumn)
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    paddingHorizontal: spacing.lg,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  sortLabel: { alignSelf: 'center' },
  cell: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  label: { alignItems: 'center', flexDirection: 'row', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
  figureText: { textAlign: 'right' },
});
