import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/constants/library-themes';

export function SignedOutLayout(): ReactElement {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
