import { useState } from 'react';

import { DatePickerSheet } from '../../src/platform/DatePickerSheet';

export function DatePicker({ value, title, confirmLabel, cancelLabel, onChange, onDismiss }) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <DatePickerSheet
      title={title}
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      // An incomplete date reads as an empty string.
      onConfirm={() => onChange(selectedDate || value)}
      onDismiss={onDismiss}
    >
      <input
        type="date"
        aria-label={title}
        value={selectedDate}
        style={inputStyle}
        onChange={event => setSelectedDate(event.target.value)}
      />
    </DatePickerSheet>
  );
}

const inputStyle = {
  alignSelf: 'stretch',
};
