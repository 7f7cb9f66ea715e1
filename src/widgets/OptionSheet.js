import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../globalStyles';
import { filterBySearch } from '../utilities/textSearch';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MIN_SEARCHABLE_COUNT = 9;

/** @typedef {{value: any, label: string, detail?: string}} Option */

const getMarkIcon = (isMultiple, isSelected) => {
  if (isMultiple) return isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return isSelected ? 'radiobox-marked' : 'radiobox-blank';
};

/**
 * Picks one of `options`, or several if `value` is an array. A long list can be searched.
 * @param {Option[]} props.options
 * @param {import('react').ReactNode} [props.emptyContent] Shown while there are no options.
 */
export const OptionSheet = ({ title, options, value, onChange, onClose, emptyContent }) => {
  const { t } = useTranslation();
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
      onChange(option.value);
      onClose();
    } else if (selectedValues.has(option.value)) {
      onChange(value.filter(selected => selected !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  };

  const renderOption = ({ item }) => {
    const isSelected = selectedValues.has(item.value);
    const markColor = isSelected ? colors.primary : colors.inputOutline;
    return (
      <ListRow
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={item.label}
        subtitle={item.detail}
        leading={<Icon name={getMarkIcon(isMultiple, isSelected)} size={22} color={markColor} />}
        hasChevron={false}
        onPress={() => selectOption(item)}
      />
    );
  };

  const noMatches = (
    <Text color="secondaryText" style={styles.inset}>
      {t(options.length > 0 ? 'common.noResults.title' : 'common.noOptions')}
    </Text>
  );

  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable && (
        <View style={styles.inset}>
          <SearchField placeholder={t('common.search')} value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={(options.length === 0 && emptyContent) || noMatches}
      />
      {isMultiple && (
        <View style={styles.inset}>
          <Button label={t('common.doneSelecting', { count: value.length })} onPress={onClose} />
        </View>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  list: { paddingBottom: spacing.sm },
});
