import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showFailureToast } from '@/components/toast';
import { useSettings } from '@/hooks/use-records';
import { toLocalDateTime } from '@/lib/domain/calendar';
import { formatTimeOfDay } from '@/lib/domain/format-date';
import { getServices } from '@/lib/services/services';
import { getToday } from '@/lib/stores/device-store';
import { requestReminderPermission, useReminderStore } from '@/lib/stores/reminder-scheduling';
import { updateSettings } from '@/lib/stores/settings-actions';

import { UpcomingReminders } from './reminders/UpcomingReminders';

async function setRemindersEnabled(remindersEnabled: boolean): Promise<void> {
  await updateSettings({ remindersEnabled });
  if (remindersEnabled) await requestReminderPermission();
}

function PermissionBanner({ permission }: { permission: 'undetermined' | 'denied' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={BellOff}
      title={t(`reminders.permission.${permission}.title`)}
      message={t(`reminders.permission.${permission}.message`)}
    >
      <Button
        label={t(`reminders.permission.${permission}.action`)}
        isCompact
        onPress={permission === 'denied' ? () => Linking.openSettings() : requestReminderPermission}
      />
    </Banner>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = getServices();
  const { remindersEnabled, reminderTime } = useSettings();
  const { permission, upcoming } = useReminderStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const saveTime = (value: Date): void => {
    setIsPickerOpen(false);
    updateSettings({ reminderTime: formatTimeOfDay(value.getTime()) }).catch(showFailureToast);
  };

  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />}>
      {remindersEnabled && permission !== null && permission !== 'granted' && (
        <PermissionBanner permission={permission} />
      )}
      <ListGroup>
        <SwitchRow
          icon={Bell}
          title={t('reminders.switchTitle')}
          description={t('reminders.switchDescription')}
          isOn={remindersEnabled}
          onChange={setRemindersEnabled}
        />
        {remindersEnabled && (
          <ListRow
            icon={Clock}
            title={t('reminders.time')}
            value={reminderTime}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      {remindersEnabled && permission === 'granted' && <UpcomingReminders reminders={upcoming} />}
      <AppText variant="caption">{t('reminders.trialNote')}</AppText>
      {isPickerOpen && (
        <DateTimePicker
          title={t('reminders.timePickerTitle')}
          mode="time"
          initialValue={toLocalDateTime(getToday(), reminderTime)}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
