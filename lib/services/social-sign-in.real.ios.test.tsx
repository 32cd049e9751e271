import { fireEvent, render, screen } from '@testing-library/react-native';

import { createSocialSignInService } from './social-sign-in.real';

const { AppleButton } = createSocialSignInService({ applicationId: 'app', googleClientId: null });

test('asks iOS for the white "Continue with Apple" button', () => {
  render(<AppleButton onPress={jest.fn()} />);
  expect(screen.toJSON().props).toMatchObject({ buttonType: 1, buttonStyle: 0 });
});

test('passes on the native press', () => {
  const onPress = jest.fn();
  render(<AppleButton onPress={onPress} />);
  fireEvent(screen.root, 'buttonPress');
  expect(onPress).toHaveBeenCalledTimes(1);
});
