import CirclePause from 'lucide-react-native/icons/circle-pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useSettings } from '@/hooks/use-records';
import { updateSettings } from '@/lib/stores/settings-actions';
import {
  markBatteryGuideSeen,
  shouldShowBatteryGuide,
  startRun,
} from '@/lib/stores/tracking-actions';
import type { Workout } from '@/types/plan';

import { BatteryGuideSheet } from './BatteryGuideSheet';
import { LoadingRun } from './LoadingRun';
import { LocationExplainer } from './LocationExplainer';
import { ReadinessPanel } from './ReadinessPanel';
import { RunSummaryCard } from './RunSummaryCard';
import { SignalChip } from './SignalChip';
import { useGpsSignal, useLocationAccess } from './use-location-readiness';

export function RunPreparation({ workout }: { workout: Workout | null }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const [isTreadmill, setIsTreadmill] = useState(false);
  const [isBatteryGuideVisible, setIsBatteryGuideVisible] = useState(false);
  const { access, refreshAccess } = useLocationAccess();
  const signal = useGpsSignal(access === 'granted' && !isTreadmill);

  if (access === null) return <LoadingRun />;
  if (access !== 'granted' && !isTreadmill) {
    return (
      <LocationExplainer
        access={access}
        workoutId={workout?.id}
        onAccessChange={refreshAccess}
        onUseTreadmill={() => setIsTreadmill(true)}
      />
    );
  }

  const handleStart = async (): Promise<void> => {
    // Android's quick settings can switch location off without the app leaving the foreground.
    if (!isTreadmill && (await refreshAccess()) !== 'granted') return;
    if (!isTreadmill && (await shouldShowBatteryGuide())) setIsBatteryGuideVisible(true);
    else await startRun({ workout, isTreadmill });
  };
  const handleBatteryGuideRead = async (): Promise<void> => {
    await markBatteryGuideSeen();
    setIsBatteryGuideVisible(false);
    await startRun({ workout, isTreadmill });
  };

  return (
    <Screen
      header={
        <HeaderBar>
          <BackButton />
          <SignalChip signal={isTreadmill ? null : signal} />
        </HeaderBar>
      }
      footer={
        <Button label={t('liveRun.setup.start')} icon={Play} isIconFilled onPress={handleStart} />
      }
    >
      <RunSummaryCard workout={workout} />
      <Row role="radiogroup" aria-label={t('liveRun.setup.where')} gap={spacing.sm}>
        <ChoiceChip
          label={t('liveRun.setup.street')}
          isSelected={!isTreadmill}
          onPress={() => setIsTreadmill(false)}
          style={styles.mode}
        />
        <ChoiceChip
          label={t('liveRun.treadmill')}
          isSelected={isTreadmill}
          onPress={() => setIsTreadmill(true)}
          style={styles.mode}
        />
      </Row>
      <ListGroup>
        <SwitchRow
          icon={Volume2}
          title={t('liveRun.setup.voice')}
          description={t('liveRun.setup.voiceHint')}
          isOn={settings.audioCues}
          onChange={(audioCues) => updateSettings({ audioCues })}
        />
        {!isTreadmill && (
          <SwitchRow
            icon={CirclePause}
            title={t('liveRun.setup.autoPause')}
            description={t('liveRun.setup.autoPauseHint')}
            isOn={settings.autoPause}
            onChange={(autoPause) => updateSettings({ autoPause })}
          />
        )}
      </ListGroup>
      <ReadinessPanel signal={isTreadmill ? null : signal} />
      <BatteryGuideSheet
        isVisible={isBatteryGuideVisible}
        onProceed={handleBatteryGuideRead}
        onClose={() => setIsBatteryGuideVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ mode: { flex: 1 } });
