import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { FadeIn } from '@/components/FadeIn';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { WorkoutRow } from '@/components/WorkoutRow';
import { spacing } from '@/constants/theme';
import { formatDuration, formatKm } from '@/lib/domain/format';
import { findPauseOn } from '@/lib/domain/plan-changes/pause';
import { getUpcomingWorkouts, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getDayProgress } from '@/lib/domain/plan-changes/plan-summary';
import type { CalendarDate } from '@/types/primitives';

import { PauseCard } from '../pause/PauseCard';
import { openRun, openWorkout } from '../workout/workout-routes';
import { MessageCard } from './MessageCard';
import { WorkoutCard } from './WorkoutCard';

interface DayProps {
  state: PlanState;
  date: CalendarDate;
}

function RestCard({ state, date }: DayProps): ReactElement {
  const { t } = useTranslation();
  const nextWorkout = getUpcomingWorkouts(state).find((workout) => workout.date > date);
  return (
    <MessageCard icon={Moon} title={t('home.day.restTitle')} message={t('home.day.restMessage')}>
      {nextWorkout && (
        <>
          <Divider />
          <AppText variant="label">{t('home.day.nextWorkout')}</AppText>
          <WorkoutRow workout={nextWorkout} onPress={() => openWorkout(nextWorkout.id)} />
        </>
      )}
    </MessageCard>
  );
}

/** The day's runs that no workout card shows. */
function OtherRuns({ state, date }: DayProps): ReactElement | null {
  const { t } = useTranslation();
  const shownRunIds = getDayProgress(state, date).map(({ run }) => run?.id);
  const runs = state.runs.filter((run) => run.date === date && !shownRunIds.includes(run.id));
  if (runs.length === 0) return null;
  return (
    <ListGroup>
      {runs.map((run) => (
        <ListRow
          key={run.id}
          icon={Route}
          title={t('workout.runOfDistance', { distance: formatKm(run.distanceM) })}
          value={formatDuration(run.movingTimeS)}
          onPress={() => openRun(run.id)}
        />
      ))}
    </ListGroup>
  );
}

export function SelectedDay({ state, date }: DayProps): ReactElement {
  const pause = findPauseOn(state, date);
  const dayProgress = getDayProgress(state, date).filter(
    ({ status }) => !pause || status !== 'skipped',
  );
  return (
    <FadeIn key={date} offsetY={spacing.xs} style={styles.day}>
      {pause && <PauseCard pause={pause} today={state.today} />}
      {dayProgress.map((progress) => (
        <WorkoutCard key={progress.workout.id} state={state} progress={progress} />
      ))}
      {!pause && dayProgress.length === 0 && <RestCard state={state} date={date} />}
      <OtherRuns state={state} date={date} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({ day: { gap: spacing.md } });
