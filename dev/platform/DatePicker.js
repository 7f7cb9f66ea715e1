import { useState } from 'react';

import { TOUCH_TARGET_SIZE, colors, fonts, radius, spacing } from '../../src/globalStyles';
import { DatePickerSheet } from '../../src/platform/DatePickerSheet';

export const DatePicker = ({ value, title, confirmLabel, cancelLabel, onChange, onDismiss }) => {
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
};

const inputStyle = {
  alignSelf: 'stretch',
  height: TOUCH_TARGET_SIZE,
  marginInline: spacing.gutter,
  paddingInline: spacing.md,
  border: `1px solid ${colors.inputOutline}`,
  borderRadius: radius.control,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: 16,
};
