import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(props) {
  render(<DatePicker onClose={jest.fn()} {...props} />);
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test('opens on the local day west of UTC', () => {
  setTimeZone('America/Los_Angeles');

  const nativeProps = renderPicker({ mode: 'date', value: '2027-03-01' });

  expect(nativeProps.value).toEqual(new Date(2027, 2, 1, 12));
});

test.each([
  ['date', '2027-03-01', '2027-03-05'],
  ['time', '09:00', '23:30'],
])('reports a picked %s in local time', (mode, value, expected) => {
  setTimeZone('America/Los_Angeles');
  const onChange = jest.fn();

  renderPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 2, 5, 23, 30));

  expect(onChange).toHaveBeenCalledWith(expected);
});
