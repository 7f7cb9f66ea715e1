import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { useModal } from '../hooks/useModal';
import { filterBySearch } from '../utilities/textSearch';
import { Button } from './Button';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MIN_SEARCHABLE_COUNT = 9;

/** @typedef {{value: any, label: string, detail?: string}} Option */

/**
 * Picks one of `options`, or several if `value` is an array. A long list can be searched.
 * @param {Option[]} props.options
 * @param {import('react').ReactNode} [props.emptyContent] Shown while there are no options.
 * @param {boolean} [props.canSelectAll] Adds a row that ticks every option that the search matches.
 */
export const OptionSheet = ({
  title,
  options,
  value,
  onChange,
  onClose,
  emptyContent,
  canSelectAll = false,
}) => {
  const { t } = useTranslation();
  const modal = useModal();
  const [search, setSearch] = useState('');
  const isMultiple = Array.isArray(value);
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const selectedValues = new Set(isMultiple ? value : [value]);
  const matches = useMemo(
    () => filterBySearch(options, search, ({ label, detail }) => `${label} ${detail ?? ''}`),
    [options, search]
  );

  const selectOption = option => {
    if (!isMultiple) {
      modal.close(() => {
        onChange(option.value);
        onClose();
      });
    } else if (selectedValues.has(option.value)) {
      onChange(value.filter(selected => selected !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  };

  const renderOption = ({ item }) => (
    <OptionRow
      option={item}
      isMultiple={isMultiple}
      isSelected={selectedValues.has(item.value)}
      onPress={() => selectOption(item)}
    />
  );

  const areMatchesSelected = matches.every(option => selectedValues.has(option.value));
  const toggleMatches = () => {
    const matchValues = new Set(matches.map(option => option.value));
    const otherValues = value.filter(selected => !matchValues.has(selected));
    onChange(areMatchesSelected ? otherValues : [...otherValues, ...matchValues]);
  };
  const selectAllRow = canSelectAll && matches.length > 1 && (
    <OptionRow
      isMultiple
      option={{ label: t(search.trim() ? 'common.selectMatches' : 'common.selectAll') }}
      isSelected={areMatchesSelected}
      onPress={toggleMatches}
      style={styles.selectAll}
    />
  );

  const noMatches = (
    <Text color="secondaryText" style={styles.inset}>
      {t(options.length > 0 ? 'common.noResults.title' : 'common.noOptions')}
    </Text>
  );

  return (
    <Sheet modal={modal} title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable && (
        <View style={styles.inset}>
          <SearchField placeholder={t('common.search')} value={search} onChangeText={setSearch} />
        </View>
      )}
      {selectAllRow}
      <FlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={14}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={(options.length === 0 && emptyContent) || noMatches}
      />
      {isMultiple && (
        <View style={styles.inset}>
          <Button
            label={t('common.doneSelecting', { count: value.length })}
            onPress={() => modal.close(onClose)}
          />
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  selectAll: { borderBottomWidth: 1, borderColor: colors.border },
  list: { paddingBottom: spacing.sm },
});
