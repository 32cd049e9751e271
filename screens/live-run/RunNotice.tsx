import CirclePause from 'lucide-react-native/icons/circle-pause';
import Footprints from 'lucide-react-native/icons/footprints';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { FadeIn } from '@/components/FadeIn';
import { colors, radii, spacing } from '@/constants/theme';
import { isCadenceLow } from '@/lib/domain/tracking/cadence-cue';
import { getRunSignal } from '@/lib/domain/tracking/live-metrics';
import { isAutoPaused } from '@/lib/domain/tracking/run-state';
import type { LiveRun } from '@/lib/stores/tracking-store';

const CADENCE_NOTICE_DURATION_MS = 15_000;

const ICONS = {
  paused: CirclePause,
  weakSignal: Satellite,
  autoPaused: CirclePause,
  lowCadence: Footprints,
};

function selectNotice({ state, cadenceSpm, lastCadenceCueMs }: LiveRun): keyof typeof ICONS | null {
  if (state.status === 'paused') return 'paused';
  if (!state.setup.isTreadmill && getRunSignal(state) === 'weak') return 'weakSignal';
  if (isAutoPaused(state)) return 'autoPaused';
  const isCueRecent = state.clockMs - lastCadenceCueMs < CADENCE_NOTICE_DURATION_MS;
  return isCueRecent && isCadenceLow(state, cadenceSpm) ? 'lowCadence' : null;
}

/** Covers the top of its parent, so that no figure moves when a notice comes or goes. */
export function RunNotice({ liveRun }: { liveRun: LiveRun }): ReactElement | null {
  const { t } = useTranslation();
  const notice = selectNotice(liveRun);
  if (!notice) return null;
  return (
    <FadeIn key={notice} offsetY={-spacing.sm} style={styles.overlay}>
      <View style={styles.backing}>
        <Banner icon={ICONS[notice]} message={t(`liveRun.notices.${notice}`)} />
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
  backing: { borderRadius: radii.row, backgroundColor: colors.background },
});
