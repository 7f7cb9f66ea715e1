import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../localization/i18n';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 2, 18, 12);
const PICKED_DATE = new Date(2027, 2, 1, 12);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };
const props = {
  value: '2027-03-18',
  language: 'es',
  title: 'Fecha',
  confirmLabel: 'Aceptar',
  cancelLabel: 'Cancelar',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function renderOnPlatform(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  render(<DatePicker {...props} />);
}

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

  beforeEach(() => renderOnPlatform('android'));

  test('opens the dialog on value', () => {
    expect(getDialogOptions().value).toEqual(INITIAL_DATE);
  });

  test('does not reopen the dialog on a later render', () => {
    screen.rerender(<DatePicker {...props} onChange={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed date', () => {
    getDialogOptions().onValueChange(CHANGE_EVENT, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith('2027-03-01');
  });

  test.each(['onDismiss', 'onError'])("dismisses on the dialog's %s", callbackName => {
    getDialogOptions()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  const getCalendar = () => screen.UNSAFE_getByType('DateTimePicker');

  const pressButton = name =>
    act(async () => fireEvent.press(screen.getByRole('button', { name })));

  beforeEach(async () => {
    renderOnPlatform('ios');
    // The sheet opens asynchronously.
    await act(async () => {});
  });

  test("shows the calendar on value, in the app's language", () => {
    expect(getCalendar().props).toMatchObject({ value: INITIAL_DATE, locale: 'es' });
  });

  test('reports the selected date on confirm', async () => {
    fireEvent(getCalendar(), 'valueChange', CHANGE_EVENT, PICKED_DATE);
    await pressButton('Aceptar');

    expect(props.onChange.mock.calls).toEqual([['2027-03-01']]);
  });

  test('discards the selected date on cancel', async () => {
    fireEvent(getCalendar(), 'valueChange', CHANGE_EVENT, PICKED_DATE);
    await pressButton('Cancelar');

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });
});
