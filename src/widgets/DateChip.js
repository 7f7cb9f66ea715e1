import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { usePlatform } from '../hooks/usePlatform';
import { Chip } from './Chip';

/** A filter that picks one day as a `period` (`{startDate, endDate}`). A second press clears it. */
export const DateChip = ({ title, emptyLabel, initialDate, period, onChange }) => {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { DatePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  if (period) {
    return (
      <Chip
        isSelected
        icon="close"
        label={format.period(period.startDate, period.endDate)}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip hasMenu label={emptyLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePicker
          value={initialDate}
          language={i18n.language}
          title={title}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onChange={date => {
            setIsOpen(false);
            onChange({ startDate: date, endDate: date });
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
