import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { IconButton } from '../IconButton';
import { OptionChip } from '../OptionChip';
import { Text } from '../Text';
import { getNextSort, SORT_ICONS } from './columns';

/** Sorts a table that is laid out as a list, and so has no column labels to press. */
export const SortBar = ({ columns, sort, onSort }) => {
  const { t } = useTranslation();
  const options = columns.map(({ key, label, fullLabel = label }) => ({
    value: key,
    label: fullLabel,
  }));
  const { label } = options.find(({ value }) => value === sort.sortBy);
  const sortBy = key => onSort(getNextSort(columns, sort, key));

  return (
    <View style={styles.bar}>
      <Text variant="caption" color="secondaryText">
        {t('common.sort.label')}
      </Text>
      <View style={styles.menu}>
        <OptionChip
          title={t('common.sort.label')}
          options={options}
          value={sort.sortBy}
          onChange={key => key !== sort.sortBy && sortBy(key)}
        />
      </View>
      <IconButton
        icon={SORT_ICONS[sort.sortOrder]}
        label={t(`common.sort.${sort.sortOrder}`, { label })}
        onPress={() => sortBy(sort.sortBy)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  menu: { flexShrink: 1, marginRight: 'auto' },
});
