import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const chosen = new Date('2027-02-01T12:30:00Z');
const props = {
  mode: 'time',
  value: new Date('2027-02-01T08:00:00Z'),
  timeZoneName: 'Europe/Bucharest',
  language: 'en',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe("Android's dialog", () => {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    render(<AndroidDateTimePicker {...props} />);
  });

  test("shows the clinic's time on a 24-hour clock", () => {
    expect(dialog()).toMatchObject({
      timeZoneName: 'Europe/Bucharest',
      is24Hour: true,
    });
  });

  test('confirms the chosen time', () => {
    dialog().onValueChange({}, chosen);
    expect(props.onConfirm).toHaveBeenCalledWith(chosen);
  });

  test.each(['onDismiss', 'onError'])('cancels after %s', callback => {
    dialog()[callback]();
    expect(props.onCancel).toHaveBeenCalled();
  });

  test('is not reset when the screen renders again', () => {
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes with its screen', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe("iOS's sheet", () => {
  const wheel = () => screen.UNSAFE_getByType('NativePicker');

  beforeEach(() => {
    render(<IosDateTimePicker {...props} />);
  });

  test("shows the clinic's time on a 24-hour clock", () => {
    expect(wheel().props).toMatchObject({
      timeZoneName: 'Europe/Bucharest',
      locale: 'en-GB',
    });
  });

  test('confirms the time that the wheel stopped on', () => {
    fireEvent(wheel(), 'valueChange', {}, chosen);
    fireEvent.press(screen.getByText(/done/i));
    expect(props.onConfirm.mock.calls).toEqual([[chosen]]);
  });

  test('discards the turned wheel on Cancel', () => {
    fireEvent(wheel(), 'valueChange', {}, chosen);
    fireEvent.press(screen.getByText(/cancel/i));
    expect(props.onCancel).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
