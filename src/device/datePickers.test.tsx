import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DatePickerProps } from '../types/device';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: (key: string) => key }),
}));

const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
const dismiss = jest
  .spyOn(DateTimePickerAndroid, 'dismiss')
  .mockResolvedValue(true);
const lateOnMarchFirst = new Date(2027, 2, 1, 23, 30);
const change = {
  nativeEvent: { timestamp: lateOnMarchFirst.getTime(), utcOffset: 0 },
};
const props: DatePickerProps = {
  label: 'Fecha límite',
  value: '2027-02-09',
  language: 'es',
  confirmLabel: 'Aceptar',
  cancelLabel: 'Cancelar',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  test('the dialog opens once on the given day, and closes on unmounting', () => {
    const onPick = jest.fn();
    render(<AndroidDatePicker {...props} />);
    screen.rerender(<AndroidDatePicker {...props} onPick={onPick} />);
    const dialog = open.mock.lastCall?.[0];
    dialog?.onValueChange?.(change, lateOnMarchFirst);
    screen.unmount();

    expect(open).toHaveBeenCalledTimes(1);
    expect(dialog?.value).toEqual(new Date(2027, 1, 9, 12));
    expect(onPick).toHaveBeenCalledWith('2027-03-01');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('dismissing the dialog cancels, and so does its failing to open', () => {
    render(<AndroidDatePicker {...props} />);
    open.mock.lastCall?.[0].onDismiss?.();
    open.mock.lastCall?.[0].onError?.(new Error('No activity'));

    expect(props.onCancel).toHaveBeenCalledTimes(2);
  });
});

describe('on iOS', () => {
  function chooseDayThenPress(name: string) {
    render(<IosDatePicker {...props} />);
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      change,
      lateOnMarchFirst,
    );
    fireEvent.press(screen.getByText(name));
  }

  test('confirming picks the chosen day', () => {
    chooseDayThenPress('Aceptar');

    expect(jest.mocked(props.onPick).mock.calls).toEqual([['2027-03-01']]);
  });

  test('cancelling picks nothing', () => {
    chooseDayThenPress('Cancelar');

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onPick).not.toHaveBeenCalled();
  });
});
