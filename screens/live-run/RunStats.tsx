import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Stat } from '@/components/Stat';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing, typography } from '@/constants/theme';
import { useIsPremium, useProfile } from '@/hooks/use-records';
import { formatNumber } from '@/lib/domain/format';
import { calculateCalories } from '@/lib/domain/run-metrics';
import { isCadenceLow } from '@/lib/domain/tracking/cadence-cue';
import { getCurrentStep } from '@/lib/domain/tracking/guidance';
import { isAutoPaused } from '@/lib/domain/tracking/run-state';
import type { LiveRun } from '@/lib/stores/tracking-store';

import { getTotalStats } from './total-stats';
import { useCompactLayout } from './use-compact-layout';

const UNKNOWN_VALUE = '–';

function CadenceTile({ liveRun: { state, cadenceSpm } }: { liveRun: LiveRun }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  if (isPremium || state.setup.isCadenceOn) {
    return (
      <Stat
        isCentered
        label={t('common.metrics.cadence')}
        value={cadenceSpm === null ? UNKNOWN_VALUE : formatNumber(cadenceSpm)}
        unit={t('common.units.cadence')}
        color={isCadenceLow(state, cadenceSpm) ? colors.warning : undefined}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('liveRun.cadenceLocked')}
      onPress={() => router.navigate('/paywall')}
      style={styles.lockedTile}
    >
      <Row gap={spacing.xs} style={styles.lockedValue}>
        <Lock size={14} color={colors.accent} />
        <AppText variant="captionStrong" color={colors.accent}>
          {t('common.premium')}
        </AppText>
      </Row>
      <AppText variant="label">{t('common.metrics.cadence')}</AppText>
    </Touchable>
  );
}

export function RunStats({ liveRun }: { liveRun: LiveRun }): ReactElement {
  const { t } = useTranslation();
  const variant = useCompactLayout() ? 'title' : 'figure';
  const weightKg = useProfile()?.weightKg;
  const { state } = liveRun;
  const { distance, time, averagePace } = getTotalStats(state.totals);
  const timeColor = state.status === 'paused' || isAutoPaused(state) ? colors.warning : undefined;

  if (state.setup.isTreadmill) {
    return (
      <Row style={styles.treadmillRow}>
        {getCurrentStep(state.guidance) && <Stat {...time} variant={variant} color={timeColor} />}
        <CadenceTile liveRun={liveRun} />
      </Row>
    );
  }
  return (
    <View style={styles.stats}>
      <Row gap={0}>
        <View style={styles.half}>
          <Stat {...distance} variant={variant} />
        </View>
        <View style={styles.half}>
          <Stat {...time} variant={variant} color={timeColor} />
        </View>
      </Row>
      <Row gap={spacing.xs} isWrapping>
        <Stat {...averagePace} />
        <Stat
          isCentered
          label={t('common.metrics.calories')}
          value={
            weightKg === undefined
              ? UNKNOWN_VALUE
              : formatNumber(calculateCalories(weightKg, state.totals.distanceM))
          }
          unit={t('common.units.kcal')}
        />
        <CadenceTile liveRun={liveRun} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { gap: spacing.sm },
  half: { flex: 1 },
  treadmillRow: { alignItems: 'flex-end' },
  lockedTile: { flexGrow: 1, alignItems: 'center', minHeight: sizes.touchTarget },
  lockedValue: { minHeight: typography.subtitle.lineHeight },
});
