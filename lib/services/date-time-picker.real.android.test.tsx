import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { SystemDateTimePicker } from './date-time-picker.real';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(onConfirm = jest.fn()) {
  return (
    <SystemDateTimePicker
      title="Data"
      mode="date"
      initialValue={new Date()}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog once, however often it renders', () => {
  render(createPicker()).rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms the chosen date', () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));
  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date('2027-03-07T15:00:00Z'));
  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-03-07T15:00:00Z'));
});
