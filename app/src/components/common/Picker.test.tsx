import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import '../../utils/language';
import Picker from './Picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

const nativePicker = {
  android: () => DateTimePickerAndroid.open.mock.lastCall[0],
  ios: () => screen.UNSAFE_getByType('DateTimePicker').props,
};

describe.each(['android', 'ios'])('on %s', os => {
  test.each([
    [
      'time',
      '02:30',
      '2000-01-01T02:30:00.000Z',
      '2000-01-01T23:45:00Z',
      '23:45',
    ],
    [
      'time',
      '00:00',
      '2000-01-01T00:00:00.000Z',
      '2027-03-14T00:05:00Z',
      '00:05',
    ],
    [
      'date',
      '2027-03-14',
      '2027-03-14T12:00:00.000Z',
      '2027-12-31T23:59:00Z',
      '2027-12-31',
    ],
  ])(
    "a %s of %s is picked in UTC, whatever the phone's zone",
    (mode, value, given, picked, result) => {
      jest.replaceProperty(Platform, 'OS', os);
      const onChange = jest.fn();
      render(
        <Picker label="From" mode={mode} value={value} onChange={onChange} />,
      );
      fireEvent.press(screen.getByRole('button', {name: /^From/}));

      const picker = nativePicker[os]();
      expect([picker.timeZoneName, picker.value.toISOString()]).toEqual([
        'UTC',
        given,
      ]);
      picker.onValueChange({}, new Date(picked));
      expect(onChange).toHaveBeenCalledWith(result);
    },
  );
});
