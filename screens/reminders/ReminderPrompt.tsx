import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { showSuccessToast } from '@/components/toast';
import { spacing } from '@/constants/theme';
import { useSettings } from '@/hooks/use-records';
import {
  dismissReminderPrompt,
  requestReminderPermission,
  useReminderStore,
} from '@/lib/stores/reminder-scheduling';

/** Explains the reminders before the system asks, once there is something to be reminded of. */
export function ReminderPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { remindersEnabled, reminderTime } = useSettings();
  const { permission, upcoming, isPromptDismissed } = useReminderStore();
  const hasReminders = remindersEnabled && upcoming.length > 0;
  if (permission !== 'undetermined' || isPromptDismissed || !hasReminders) return null;

  const enableReminders = async (): Promise<void> => {
    const isGranted = (await requestReminderPermission()) === 'granted';
    if (isGranted) showSuccessToast(t('reminders.prompt.enabled'));
    else await dismissReminderPrompt();
  };

  return (
    <Card shape="row">
      <Row>
        <IconDisc icon={BellRing} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{t('reminders.prompt.title')}</AppText>
          <AppText variant="caption">
            {t('reminders.prompt.message', { time: reminderTime })}
          </AppText>
        </View>
      </Row>
      <Row gap={spacing.sm}>
        <Button
          label={t('common.notNow')}
          variant="ghost"
          onPress={dismissReminderPrompt}
          style={styles.fill}
        />
        <Button
          label={t('reminders.prompt.accept')}
          variant="secondary"
          isCompact
          onPress={enableReminders}
          style={styles.fill}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
