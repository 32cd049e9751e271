import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/theme';
import { addDays } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { PausePeriod } from '@/lib/domain/plan-changes/pause';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import {
  getBreakPeriod,
  getPauseEffects,
  isLongBreak,
} from '@/lib/domain/plan-changes/training-break';
import { getPlanEndDate } from '@/lib/domain/plan/schedule';

interface PauseEffectsProps {
  state: PlanState;
  period: PausePeriod;
}

export function PauseEffects({ state, period }: PauseEffectsProps): ReactElement {
  const { t } = useTranslation();
  const { skippedWorkoutIds, easings } = getPauseEffects(state, period);
  const returnDate = formatDate(addDays(period.endDate, 1), 'medium');
  const isLong = isLongBreak(getBreakPeriod(state, period));
  const easedReturnKey = isLong ? 'longReturn' : 'shortReturn';
  const endDate = formatDate(getPlanEndDate(state.plan.startDate), 'dayMonth');
  return (
    <ListGroup title={t('plan.pause.effects.title')}>
      <ListRow
        icon={CalendarX}
        iconColor={colors.warning}
        title={t('plan.pause.effects.skipped', { count: skippedWorkoutIds.length })}
      />
      <ListRow
        icon={Footprints}
        iconColor={colors.easy}
        title={t('plan.pause.effects.returnDate', { date: returnDate })}
        description={t(
          `plan.pause.effects.${easings.length > 0 ? easedReturnKey : 'unchangedReturn'}`,
        )}
      />
      <ListRow
        icon={Flag}
        title={t('plan.pause.effects.endDate', { date: endDate })}
        description={isLong ? t('plan.pause.longBreakAdvice') : undefined}
      />
    </ListGroup>
  );
}
