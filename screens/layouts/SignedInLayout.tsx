import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { STACK_OPTIONS } from '@/constants/library-themes';
import { useReminderNavigation } from '@/hooks/use-reminder-navigation';
import { useRunRecovery } from '@/hooks/use-run-recovery';
import { startAccountTasks } from '@/lib/stores/account-tasks';

export function SignedInLayout(): ReactElement {
  useEffect(startAccountTasks, []);
  useRunRecovery();
  useReminderNavigation();
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
