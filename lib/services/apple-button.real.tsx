import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import { sizes } from '@/constants/theme';

import type { AppleButtonProps } from './social-sign-in';

export function NativeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={sizes.button / 2}
      style={{ height: sizes.button }}
      onPress={onPress}
    />
  );
}
