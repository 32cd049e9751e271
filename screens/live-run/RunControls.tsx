import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { showSuccessToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import type { PressAction } from '@/components/use-press-handler';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { formatDuration, formatKm } from '@/lib/domain/format';
import type { RunState } from '@/lib/domain/tracking/run-state';
import { getLastEffort } from '@/lib/domain/tracking/totals';
import { sendRunCommand } from '@/lib/stores/tracking-actions';
import { useTrackingStore } from '@/lib/stores/tracking-store';

import { useCompactLayout } from './use-compact-layout';

const DIAMETERS = {
  regular: { primary: 84, secondary: 64 },
  compact: { primary: 64, secondary: 52 },
};

interface ControlProps {
  icon: LucideIcon;
  label: string;
  onPress: PressAction;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

function Control({
  icon: Icon,
  label,
  onPress,
  isPrimary = false,
  isDisabled = false,
}: ControlProps): ReactElement {
  const diameter =
    DIAMETERS[useCompactLayout() ? 'compact' : 'regular'][isPrimary ? 'primary' : 'secondary'];
  const enabledColor = isPrimary ? colors.onAccent : colors.text;
  const color = isDisabled ? colors.muted : enabledColor;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hasHaptics
      onPress={onPress}
      style={styles.control}
    >
      <View
        style={[
          styles.disc,
          isPrimary ? styles.primary : styles.secondary,
          { width: diameter, height: diameter },
        ]}
      >
        <Icon
          size={Math.round(diameter * 0.38)}
          color={color}
          fill={Icon === Flag ? 'none' : color}
        />
      </View>
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

export function RunControls({
  state,
  onFinish,
}: {
  state: RunState;
  onFinish: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isRunning = state.status === 'running';
  const pauseCommand = isRunning ? 'pause' : 'resume';

  const markLap = async (): Promise<void> => {
    await sendRunCommand('lap');
    const lapMarks = useTrackingStore.getState().liveRun?.state.lapMarks ?? [];
    const lap = getLastEffort(lapMarks);
    if (!lap) return;
    showSuccessToast(
      t('liveRun.controls.lapMarked', {
        number: lapMarks.length,
        distance: formatKm(lap.distanceM),
        duration: formatDuration(lap.durationS),
      }),
    );
  };

  return (
    <Row style={styles.controls}>
      {!state.setup.isTreadmill && (
        <Control
          icon={Flag}
          label={t('liveRun.controls.lap')}
          isDisabled={!isRunning}
          onPress={markLap}
        />
      )}
      <Control
        isPrimary
        icon={isRunning ? Pause : Play}
        label={t(`liveRun.controls.${pauseCommand}`)}
        onPress={() => sendRunCommand(pauseCommand)}
      />
      <Control icon={Square} label={t('liveRun.controls.finish')} onPress={onFinish} />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'flex-end', justifyContent: 'center' },
  control: { minWidth: 88, alignItems: 'center', gap: spacing.xs },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  secondary: { borderWidth: 1, borderColor: colors.track, backgroundColor: colors.control },
});
