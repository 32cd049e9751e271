import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './theme';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles the whole library.
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.muted,
    outlineVariant: colors.border,
    error: colors.error,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
