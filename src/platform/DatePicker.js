import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { colors } from '../globalStyles';
import { DatePickerSheet } from './DatePickerSheet';
import { toDateString, toLocalNoon } from './pickerDates';

const AndroidDatePicker = ({ value, confirmLabel, cancelLabel, onChange, onDismiss }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, localDate) => onChange(toDateString(localDate)),
      onDismiss,
      onError: () => onDismiss(),
    })
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

const IosDatePicker = ({
  value,
  language,
  title,
  confirmLabel,
  cancelLabel,
  onChange,
  onDismiss,
}) => {
  const [selectedDate, setSelectedDate] = useState(() => toLocalNoon(value));

  return (
    <DatePickerSheet
      title={title}
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      onConfirm={() => onChange(toDateString(selectedDate))}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        locale={language}
        accentColor={colors.primary}
        onValueChange={(_event, localDate) => setSelectedDate(localDate)}
      />
    </DatePickerSheet>
  );
};

export const DatePicker = props =>
  Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
