import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';
import type { DatePickerProps } from './date-picker-service';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2030, 0, 12, 18, 30);
const props: DatePickerProps = {
  title: 'Starts',
  mode: 'datetime',
  initialValue: new Date(2030, 0, 10, 9),
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  function selectDate(date: Date) {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    act(() => openDialog.mock.lastCall?.[0].onValueChange?.(event, date));
  }

  test('confirms a date after one dialog', () => {
    render(<AndroidDatePicker {...props} mode="date" />);

    selectDate(SELECTED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('opens the time dialog on the selected date', () => {
    render(<AndroidDatePicker {...props} />);

    selectDate(SELECTED_DATE);

    expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode: 'time', value: SELECTED_DATE });
  });

  test('clamps a time after maximumDate', () => {
    render(<AndroidDatePicker {...props} maximumDate={SELECTED_DATE} />);

    selectDate(SELECTED_DATE);
    selectDate(new Date(2030, 0, 12, 23));

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('does not reopen the dialog when its parent renders', () => {
    render(<AndroidDatePicker {...props} />);

    screen.rerender(<AndroidDatePicker {...props} onCancel={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when it is unmounted', () => {
    render(<AndroidDatePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  test('confirms the selection with Done', () => {
    render(<IosDatePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, SELECTED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('cancels with Cancel', () => {
    render(<IosDatePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalled();
  });
});
