import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/theme';
import { type SyncStatus, type SyncSummary, useSyncSummary } from '@/hooks/use-sync-summary';
import { toCalendarDate } from '@/lib/domain/calendar';
import { formatNumber } from '@/lib/domain/format';
import { formatDate, formatTimeOfDay } from '@/lib/domain/format-date';
import { useDeviceStore } from '@/lib/stores/device-store';
import { useRecordStore } from '@/lib/stores/record-store';
import { retrySync } from '@/lib/stores/sync';

const APPEARANCES: Record<SyncStatus, { icon: LucideIcon; color: string }> = {
  synced: { icon: CloudCheck, color: colors.success },
  syncing: { icon: RefreshCw, color: colors.textSecondary },
  pending: { icon: CloudUpload, color: colors.textSecondary },
  offline: { icon: CloudOff, color: colors.textSecondary },
  failed: { icon: CloudAlert, color: colors.warning },
  incompatible: { icon: CloudAlert, color: colors.warning },
  storageFull: { icon: HardDrive, color: colors.warning },
  conflict: { icon: GitCompareArrows, color: colors.warning },
  expired: { icon: KeyRound, color: colors.warning },
};

interface SyncDetailsProps {
  summary: SyncSummary;
  onOpenRun: (runId: string) => void;
}

function SyncDetails({ summary, onOpenRun }: SyncDetailsProps): ReactElement {
  const { t } = useTranslation();
  const runs = useRecordStore((state) => state.records.run);
  const { pendingCount, rejectedCount, unreadableCount, lastSyncedAtMs } = summary;
  const problems = [
    { title: t('sync.rejected'), count: rejectedCount },
    { title: t('sync.unreadable'), count: unreadableCount },
  ].filter(({ count }) => count > 0);
  return (
    <ListGroup>
      {summary.conflictRunIds
        .flatMap((runId) => runs.get(runId) ?? [])
        .map((run) => (
          <ListRow
            key={run.id}
            icon={GitCompareArrows}
            iconColor={colors.warning}
            title={t('sync.conflictRow', { date: formatDate(run.date, 'dayMonth') })}
            onPress={() => onOpenRun(run.id)}
          />
        ))}
      <ListRow
        icon={pendingCount > 0 ? CloudUpload : CloudCheck}
        iconColor={pendingCount > 0 ? colors.accent : colors.success}
        title={
          pendingCount > 0 ? t('sync.pending', { count: pendingCount }) : t('sync.nothingPending')
        }
      />
      {problems.map(({ title, count }) => (
        <ListRow
          key={title}
          icon={CloudAlert}
          iconColor={colors.warning}
          title={title}
          value={formatNumber(count)}
        />
      ))}
      {lastSyncedAtMs !== null && (
        <ListRow
          icon={Clock}
          iconColor={colors.textSecondary}
          title={t('sync.lastSync')}
          description={t('sync.lastSyncTime', {
            date: formatDate(toCalendarDate(lastSyncedAtMs), 'dayMonth'),
            time: formatTimeOfDay(lastSyncedAtMs),
          })}
        />
      )}
    </ListGroup>
  );
}

export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const summary = useSyncSummary();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(`sync.status.${summary.status}.title`);

  function openRun(runId: string): void {
    setIsSheetVisible(false);
    router.navigate(`/run/${runId}`);
  }

  function openSessionRenewal(): void {
    setIsSheetVisible(false);
    router.navigate('/session/renew');
  }

  return (
    <>
      <IconButton
        {...APPEARANCES[summary.status]}
        label={t('sync.indicator', { status: title })}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        message={t(`sync.status.${summary.status}.message`)}
        onClose={() => setIsSheetVisible(false)}
      >
        <SyncDetails summary={summary} onOpenRun={openRun} />
        {summary.status === 'expired' ? (
          <Button label={t('account.expired.action')} onPress={openSessionRenewal} />
        ) : (
          <Button
            label={t('sync.syncNow')}
            variant="secondary"
            icon={RefreshCw}
            isDisabled={!isOnline}
            isLoading={summary.status === 'syncing'}
            // The sheet's title and message report a failure.
            onPress={() => retrySync().catch(() => undefined)}
          />
        )}
      </BottomSheet>
    </>
  );
}
