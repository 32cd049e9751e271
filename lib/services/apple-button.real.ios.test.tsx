import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeAppleButton } from './apple-button.real';

test('asks iOS for the white "Continue with Apple" button', () => {
  render(<NativeAppleButton onPress={jest.fn()} />);
  expect(screen.toJSON().props).toMatchObject({ buttonType: 1, buttonStyle: 0 });
});

test('passes on the native press', () => {
  const onPress = jest.fn();
  render(<NativeAppleButton onPress={onPress} />);
  fireEvent(screen.root, 'buttonPress');
  expect(onPress).toHaveBeenCalledTimes(1);
});
