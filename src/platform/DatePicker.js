import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { colors } from '../globalStyles';
import { DatePickerSheet } from './DatePickerSheet';

const DATE_FORMAT = 'YYYY-MM-DD';

// The system pickers work in local time. Noon exists on every day, whatever daylight saving does.
const toLocalNoon = date => moment(date, DATE_FORMAT).hour(12).toDate();
const toDateString = localDate => moment(localDate).format(DATE_FORMAT);

function AndroidDatePicker({ value, confirmLabel, cancelLabel, onChange, onDismiss }) {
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
}

function IosDatePicker({ value, language, title, confirmLabel, cancelLabel, onChange, onDismiss }) {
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
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
