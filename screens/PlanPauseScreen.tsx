import { useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceChip } from '@/components/ChoiceChip';
import { navigateBack } from '@/components/navigation';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { showSuccessToast } from '@/components/toast';
import { colors, spacing } from '@/constants/theme';
import { usePlanState } from '@/hooks/use-plan-state';
import { addDays } from '@/lib/domain/calendar';
import { capitalizeFirst } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import {
  countPauseDays,
  findOpenPause,
  getDefaultPausePeriod,
  isValidPause,
  type PausePeriod,
  withoutPause,
} from '@/lib/domain/plan-changes/pause';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { pausePlan } from '@/lib/stores/pause-actions';

import { PAUSE_ICONS } from './pause/PauseCard';
import { PauseEffects } from './pause/PauseEffects';
import { Stepper } from './pause/Stepper';

const REASONS = ['illness', 'travel'] as const;

interface PauseFormProps {
  state: PlanState;
  defaultPeriod: PausePeriod;
}

function PauseForm({ state, defaultPeriod }: PauseFormProps): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ reason?: string }>();
  const openPause = findOpenPause(state);
  const [reason, setReason] = useState(
    REASONS.find((option) => option === (params.reason ?? openPause?.reason)) ?? 'illness',
  );
  const [period, setPeriod] = useState<PausePeriod>(openPause ?? defaultPeriod);
  const { startDate, endDate } = period;

  const shiftPeriod = (dayCount: number): PausePeriod => ({
    startDate: addDays(startDate, dayCount),
    endDate: addDays(endDate, dayCount),
  });
  const resizePeriod = (dayCount: number): PausePeriod => ({
    startDate,
    endDate: addDays(endDate, dayCount),
  });
  const savePause = async (): Promise<void> => {
    await pausePlan({ reason, startDate, endDate });
    showSuccessToast(t('plan.pause.saved'));
    navigateBack();
  };

  return (
    <Screen
      header={<ScreenHeader title={t('plan.options.pause')} />}
      footer={
        <Button label={t(openPause ? 'common.save' : 'plan.pause.confirm')} onPress={savePause} />
      }
    >
      <AppText color={colors.textSecondary}>{t('plan.pause.introduction')}</AppText>
      <Row role="radiogroup" gap={spacing.sm}>
        {REASONS.map((option) => (
          <ChoiceChip
            key={option}
            label={t(`plan.pause.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
            style={styles.reason}
          />
        ))}
      </Row>
      <Card shape="row">
        <Stepper
          label={t('plan.pause.startDate')}
          valueText={
            startDate === state.today
              ? t('home.day.today')
              : capitalizeFirst(formatDate(startDate, 'short'))
          }
          decrementLabel={t('plan.pause.earlierStart')}
          incrementLabel={t('plan.pause.laterStart')}
          canDecrement={isValidPause(state, shiftPeriod(-1))}
          canIncrement={isValidPause(state, shiftPeriod(1))}
          onStep={(step) => setPeriod(shiftPeriod(step))}
        />
        <Divider />
        <Stepper
          label={t('common.metrics.duration')}
          valueText={t('plan.dayCount', { count: countPauseDays(period) })}
          decrementLabel={t('plan.pause.shorter')}
          incrementLabel={t('plan.pause.longer')}
          canDecrement={isValidPause(state, resizePeriod(-1))}
          canIncrement={isValidPause(state, resizePeriod(1))}
          onStep={(step) => setPeriod(resizePeriod(step))}
        />
      </Card>
      <PauseEffects state={openPause ? withoutPause(state, openPause) : state} period={period} />
      {reason === 'illness' && (
        <Banner icon={PAUSE_ICONS.illness} message={t('plan.pause.illnessAdvice')} />
      )}
    </Screen>
  );
}

export function PlanPauseScreen(): ReactElement {
  const { t } = useTranslation();
  const state = usePlanState();
  const defaultPeriod = state && getDefaultPausePeriod(state);
  if (defaultPeriod) return <PauseForm state={state} defaultPeriod={defaultPeriod} />;
  return (
    <Screen header={<ScreenHeader />}>
      <StateView
        icon={CirclePause}
        title={t('plan.pause.unavailableTitle')}
        message={t('plan.pause.unavailableMessage')}
      >
        <Button label={t('common.back')} onPress={navigateBack} />
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({ reason: { flex: 1 } });
