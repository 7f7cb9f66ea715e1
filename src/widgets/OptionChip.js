import { useState } from 'react';

import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

const ALL_VALUE = '';

/**
 * A filter that picks one of `options`.
 * @param {string} [props.allLabel] Adds a first option, for which `value` is undefined.
 * @param {string} [props.fallbackLabel] Shown for a value that `options` lacks.
 */
export const OptionChip = ({ title, allLabel, fallbackLabel, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  return (
    <>
      <Chip
        hasMenu
        label={value ? (selectedLabel ?? fallbackLabel ?? title) : (allLabel ?? title)}
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={allLabel ? [{ value: ALL_VALUE, label: allLabel }, ...options] : options}
          value={value ?? ALL_VALUE}
          onChange={selectedValue => onChange(selectedValue || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
