import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { HeaderBar } from '@/components/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import { getCurrentStep } from '@/lib/domain/tracking/guidance';
import { getRunSignal } from '@/lib/domain/tracking/live-metrics';
import { retryRunStorage, sendRunCommand } from '@/lib/stores/tracking-actions';
import type { LiveRun } from '@/lib/stores/tracking-store';

import { LiveRoute } from './LiveRoute';
import { OpenRunCard } from './OpenRunCard';
import { RunControls } from './RunControls';
import { RunNotice } from './RunNotice';
import { RunStats } from './RunStats';
import { SignalChip } from './SignalChip';
import { StepCard } from './StepCard';
import { TreadmillPanel } from './TreadmillPanel';
import { UnlockButton } from './UnlockButton';
import { useCompactLayout } from './use-compact-layout';

interface RunDashboardProps {
  liveRun: LiveRun;
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
  onFinish: () => void;
}

export function RunDashboard({
  liveRun,
  isLocked,
  onLockChange,
  onFinish,
}: RunDashboardProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const { state, storageFault } = liveRun;
  const { workout, isTreadmill } = state.setup;
  const step = getCurrentStep(state.guidance);
  const voiceCommand = state.isVoiceOn ? 'mute' : 'unmute';

  return (
    <Screen
      contentStyle={styles.scrollContent}
      header={
        <HeaderBar>
          <SignalChip signal={isTreadmill ? null : getRunSignal(state)} />
          <Row gap={spacing.sm}>
            {step && state.guidance.steps.length > 1 && (
              <IconButton
                icon={SkipForward}
                label={t('liveRun.step.skip')}
                isDisabled={isLocked}
                onPress={() => sendRunCommand('skipStep')}
              />
            )}
            <IconButton
              icon={state.isVoiceOn ? Volume2 : VolumeX}
              label={t(`liveRun.controls.${voiceCommand}`)}
              isDisabled={isLocked}
              onPress={() => sendRunCommand(voiceCommand)}
            />
            <IconButton
              icon={Lock}
              label={t('liveRun.controls.lock')}
              isDisabled={isLocked}
              onPress={() => onLockChange(true)}
            />
          </Row>
        </HeaderBar>
      }
      footer={
        isLocked ? (
          <UnlockButton onUnlock={() => onLockChange(false)} />
        ) : (
          <RunControls state={state} onFinish={onFinish} />
        )
      }
    >
      <View style={[styles.content, isCompact && styles.compactContent, isLocked && styles.locked]}>
        {storageFault && (
          <Banner
            icon={HardDrive}
            color={colors.error}
            title={t(`liveRun.storage.${storageFault}`)}
            message={t('liveRun.storage.message')}
          >
            <Button
              isCompact
              variant="secondary"
              label={t('common.retry')}
              onPress={retryRunStorage}
            />
          </Banner>
        )}
        {workout && step ? (
          <StepCard state={state} workout={workout} step={step} />
        ) : (
          <OpenRunCard state={state} />
        )}
        <RunStats liveRun={liveRun} />
        <View style={styles.panel}>
          {isTreadmill ? <TreadmillPanel state={state} /> : <LiveRoute head={state.route} />}
          <RunNotice liveRun={liveRun} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingTop: 0 },
  content: { flexGrow: 1, gap: spacing.lg },
  compactContent: { gap: spacing.sm },
  locked: { pointerEvents: 'none' },
  panel: { flexGrow: 1, minHeight: 96 },
});
