import { fireEvent, render, screen } from '@testing-library/react-native';

import { SystemDateTimePicker } from './date-time-picker.real';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

it('confirms the date that the picker was left on', () => {
  jest.useFakeTimers();
  const onConfirm = jest.fn();
  render(
    <SystemDateTimePicker
      title="Data"
      mode="date"
      initialValue={new Date()}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  fireEvent(
    screen.UNSAFE_getByType('NativePicker'),
    'valueChange',
    {},
    new Date('2027-03-07T15:00:00Z'),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Confirmar' }));
  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-03-07T15:00:00Z'));
});
