import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../OptionSheet';
import { PickerBox } from './PickerBox';

const MAX_NAMED_OPTION_COUNT = 2;

/**
 * Picks from `options`: one, or several if the form's value is an array.
 * @param {string} [props.fallbackText] Shown for a value that `options` lacks, such as a closed store.
 * @param {boolean} [props.hasDetail] Shows the chosen option's `detail` after its label.
 */
export const SelectField = ({
  name,
  rules,
  options,
  emptyContent,
  canSelectAll,
  fallbackText,
  hasDetail = false,
  onChange,
  ...boxProps
}) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const values = new Set([field.value].flat());
  const labels = options
    .filter(({ value }) => values.has(value))
    .map(({ label, detail }) => (hasDetail && detail ? `${label} · ${detail}` : label));
  const text =
    labels.length > MAX_NAMED_OPTION_COUNT
      ? t('common.selectedCount', { count: labels.length })
      : labels.join(', ');

  return (
    <>
      <PickerBox
        text={text || (field.value ? fallbackText : '')}
        placeholder={t('common.choose')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...boxProps}
      />
      {isOpen && (
        <OptionSheet
          title={boxProps.label}
          options={options}
          emptyContent={emptyContent}
          canSelectAll={canSelectAll}
          value={field.value}
          onChange={value => {
            field.onChange(value);
            onChange?.(value);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
