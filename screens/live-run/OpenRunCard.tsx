import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';
import { formatDuration, formatKm } from '@/lib/domain/format';
import { clampValue } from '@/lib/domain/math';
import { getCurrentPace } from '@/lib/domain/tracking/live-metrics';
import { type RunState, SPLIT_DISTANCE_M } from '@/lib/domain/tracking/run-state';
import { getEffortBetween, getLastEffort } from '@/lib/domain/tracking/totals';

import { HeroCard } from './HeroCard';
import { formatLivePace, getTotalStats } from './total-stats';

/** The main card when no step is under way: a free run, or a workout after its last step. */
export function OpenRunCard({ state }: { state: RunState }): ReactElement {
  const { t } = useTranslation();
  const { setup, totals, splitMarks, lapMarks } = state;
  const title = t(setup.workout ? 'liveRun.step.complete' : 'liveRun.freeRun');
  const color = setup.workout ? colors.success : colors.accent;
  if (setup.isTreadmill) {
    return <HeroCard title={title} color={color} main={getTotalStats(totals).time} side={null} />;
  }

  const lastSplit = getLastEffort(splitMarks);
  const lapStart = lapMarks.at(-1);
  const lap = lapStart && getEffortBetween(lapStart, totals);
  return (
    <HeroCard
      title={title}
      color={color}
      note={t('liveRun.currentPace')}
      main={{
        label: t('liveRun.currentPace'),
        ...formatLivePace(getCurrentPace(state)),
        unit: t('common.units.pace'),
      }}
      side={null}
    >
      <ProgressBar
        progress={clampValue(totals.distanceM / SPLIT_DISTANCE_M - splitMarks.length, 0, 1)}
        color={color}
      />
      <Row isSpread isWrapping>
        <AppText variant="caption" color={colors.text} isTabular>
          {lap
            ? t('liveRun.currentLap', {
                number: lapMarks.length + 1,
                distance: formatKm(lap.distanceM),
              })
            : t('liveRun.currentKm', { km: splitMarks.length + 1 })}
        </AppText>
        {lastSplit && (
          <AppText variant="caption" isTabular>
            {t('liveRun.lastSplit', { duration: formatDuration(lastSplit.durationS) })}
          </AppText>
        )}
      </Row>
    </HeroCard>
  );
}
