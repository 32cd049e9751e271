import Constants from 'expo-constants';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useProfile, useSettings } from '@/hooks/use-records';
import { canReadHealth, canWriteHealth } from '@/lib/domain/health/health-access';
import { useHealthStore } from '@/lib/stores/health-sync';
import { useReminderStore } from '@/lib/stores/reminder-scheduling';
import { updateSettings } from '@/lib/stores/settings-actions';

import { AccountSection } from './account/AccountSection';
import { SubscriptionSection } from './premium/SubscriptionSection';
import { LegalDocumentRow } from './profile/LegalDocumentRow';
import { ProfileSummary } from './profile/ProfileSummary';

function TrainingSection(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <ListGroup title={t('profile.training.title')}>
      <ListRow
        icon={Target}
        title={t('profile.training.edit')}
        description={
          profile &&
          t('profile.training.summary', {
            goal: t(`common.goals.${profile.goal}`),
            count: profile.daysPerWeek,
          })
        }
        onPress={() => router.navigate('/settings/profile')}
      />
      <ListRow
        icon={RefreshCw}
        title={t('profile.training.newPlan')}
        description={t('profile.training.newPlanDescription')}
        onPress={() => router.navigate('/quiz')}
      />
      <ListRow
        icon={MessageCircle}
        title={t('profile.training.coach')}
        onPress={() => router.navigate('/chat')}
      />
    </ListGroup>
  );
}

function RunningSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <ListGroup title={t('profile.running.title')}>
      <SwitchRow
        icon={Volume2}
        title={t('profile.running.audioCues')}
        description={t('profile.running.audioCuesDescription')}
        isOn={settings.audioCues}
        onChange={(audioCues) => updateSettings({ audioCues })}
      />
      <SwitchRow
        icon={CirclePause}
        title={t('profile.running.autoPause')}
        description={t('profile.running.autoPauseDescription')}
        isOn={settings.autoPause}
        onChange={(autoPause) => updateSettings({ autoPause })}
      />
      <ListRow
        icon={Ruler}
        title={t('profile.running.units')}
        value={t('profile.running.unitsValue')}
      />
    </ListGroup>
  );
}

function getFeatureStatus(isEnabled: boolean, isBlocked: boolean): 'on' | 'off' | 'blocked' {
  if (!isEnabled) return 'off';
  return isBlocked ? 'blocked' : 'on';
}

/** The switches are synced, but each phone grants its own permissions. */
function PhoneSection(): ReactElement {
  const { t } = useTranslation();
  const { remindersEnabled, reminderTime, healthSync } = useSettings();
  const reminderStatus = useReminderStore(({ permission }) =>
    getFeatureStatus(remindersEnabled, permission !== null && permission !== 'granted'),
  );
  const healthStatus = useHealthStore(({ access }) =>
    getFeatureStatus(
      healthSync,
      access !== null && !canReadHealth(access) && !canWriteHealth(access),
    ),
  );
  return (
    <ListGroup title={t('profile.phone.title')}>
      <ListRow
        icon={Bell}
        title={t('reminders.title')}
        description={t(`profile.phone.reminders.${reminderStatus}`, { time: reminderTime })}
        onPress={() => router.navigate('/settings/reminders')}
      />
      <ListRow
        icon={HeartPulse}
        title={t('health.title')}
        description={t(`profile.phone.health.${healthStatus}`)}
        onPress={() => router.navigate('/settings/health')}
      />
    </ListGroup>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('profile.title')} />}>
      <ProfileSummary />
      <SubscriptionSection />
      <TrainingSection />
      <RunningSection />
      <PhoneSection />
      <ListGroup title={t('profile.about.title')}>
        <ListRow
          icon={ShieldCheck}
          title={t('profile.about.consent')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <LegalDocumentRow document="privacy" />
        <LegalDocumentRow document="terms" />
      </ListGroup>
      <AccountSection />
      <AppText variant="caption" align="center" style={styles.version}>
        {t('profile.about.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.sm } });
