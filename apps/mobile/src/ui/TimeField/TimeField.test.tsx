import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { HOUR } from '@/domain/time';

import { TimeField } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

it("opens the system's picker on the time of day, and gives the picked one back", () => {
  const onChange = jest.fn();
  render(<TimeField label="At" value={22.5 * HOUR} onChange={onChange} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button', { name: 'At, 22:30' }));
  const picker = (
    Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker
  ) as jest.Mock;
  const [{ value, onValueChange }] = picker.mock.lastCall;

  expect([value.getHours(), value.getMinutes()]).toEqual([22, 30]);
  onValueChange({}, new Date(2027, 5, 1, 6, 45, 12));
  expect(onChange).toHaveBeenCalledWith(6.75 * HOUR);
});
