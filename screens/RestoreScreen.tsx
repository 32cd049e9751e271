import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentGlow } from '@/components/AccentGlow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { StateView } from '@/components/StateView';
import { colors } from '@/constants/theme';
import { type SyncStatus, useSyncSummary } from '@/hooks/use-sync-summary';
import { useRecordStore } from '@/lib/stores/record-store';
import { signOut } from '@/lib/stores/session-store';
import { syncNow } from '@/lib/stores/sync';

function RestoreState({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation();
  const runCount = useRecordStore((state) => state.records.run.size);

  if (status === 'offline') {
    return (
      <StateView
        icon={WifiOff}
        color={colors.warning}
        title={t('account.restore.offlineTitle')}
        message={t('account.restore.offlineMessage')}
      />
    );
  }
  if (status === 'failed' || status === 'storageFull' || status === 'expired') {
    return (
      <StateView
        icon={CloudAlert}
        color={colors.warning}
        title={t('account.restore.failedTitle')}
        message={t(`account.restore.failures.${status}`)}
      >
        {status !== 'expired' && <Button label={t('common.retry')} onPress={syncNow} />}
      </StateView>
    );
  }
  return (
    <StateView
      icon={CloudDownload}
      title={t('account.restore.title')}
      message={t('account.restore.message')}
    >
      <Spinner />
      {runCount > 0 && (
        <AppText variant="caption" align="center" aria-live="polite">
          {t('account.restore.runCount', { count: runCount })}
        </AppText>
      )}
    </StateView>
  );
}

/** Only the first pull can tell a new runner, who takes the quiz, from a returning one. */
export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { status } = useSyncSummary();
  return (
    <Screen
      background={<AccentGlow />}
      footer={<Button label={t('account.signOut.action')} variant="ghost" onPress={signOut} />}
    >
      <RestoreState status={status} />
    </Screen>
  );
}
