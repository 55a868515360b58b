import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  mode: 'date',
  value: '2027-01-21',
  onChange: jest.fn(),
  onClose: jest.fn(),
  inlineFooter: <Text>Done</Text>,
};

function getPickerOptions() {
  const picker = Platform.select({
    ios: SystemDateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  return picker.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens on the local day of the value', async () => {
  await render(<NativeDateTimePicker {...props} />);

  expect(getPickerOptions().value.toDateString()).toBe('Thu Jan 21 2027');
});

test('reports the local day when the UTC day is later', async () => {
  await render(<NativeDateTimePicker {...props} />);

  getPickerOptions().onValueChange({}, new Date(2027, 0, 25, 23, 30));

  expect(props.onChange).toHaveBeenCalledWith('2027-01-25');
});

test('round-trips a time in 24-hour form', async () => {
  await render(<NativeDateTimePicker {...props} mode="time" value="14:05" />);

  getPickerOptions().onValueChange({}, getPickerOptions().value);

  expect(props.onChange).toHaveBeenCalledWith('14:05');
});

if (Platform.OS === 'ios') {
  test('shows the footer below the inline picker', async () => {
    await render(<NativeDateTimePicker {...props} />);

    expect(screen.getByText('Done')).toBeOnTheScreen();
  });
} else {
  test('closes after a value is chosen', async () => {
    await render(<NativeDateTimePicker {...props} />);

    getPickerOptions().onValueChange({}, new Date());

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change on dismissal', async () => {
    await render(<NativeDateTimePicker {...props} />);

    getPickerOptions().onDismiss();

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('does not reopen the dialog on a render with new callbacks', async () => {
    await render(<NativeDateTimePicker {...props} />);

    await screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', async () => {
    await render(<NativeDateTimePicker {...props} />);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
