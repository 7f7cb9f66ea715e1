import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat, useToday } from '../../hooks/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { Chip, ChipGroup } from '../Chip';
import { PickerBox } from './PickerBox';

/**
 * Picks a `YYYY-MM-DD` date with the system's picker.
 * @param {{date: string, label: string}[]} [props.shortcuts] Chips that each set a date.
 */
export const DateField = ({ name, rules, shortcuts = [], ...boxProps }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { DatePicker } = usePlatform();
  const { field, fieldState } = useController({ name, rules });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <PickerBox
        icon="calendar-blank-outline"
        text={field.value && format.date(field.value, 'weekday')}
        placeholder={t('common.choose')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...boxProps}
      />
      <ChipGroup>
        {shortcuts.map(({ date, label }) => (
          <Chip
            key={date}
            label={label}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        ))}
      </ChipGroup>
      {isOpen && (
        <DatePicker
          value={field.value || today}
          language={i18n.language}
          title={boxProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onChange={date => {
            setIsOpen(false);
            field.onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};
