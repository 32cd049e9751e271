import { useLocalSearchParams } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceChip } from '@/components/ChoiceChip';
import { navigateBack } from '@/components/navigation';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { showSuccessToast } from '@/components/toast';
import { colors, spacing } from '@/constants/theme';
import { usePlanState } from '@/hooks/use-plan-state';
import {
  countPauseDays,
  findOpenPause,
  getDefaultPausePeriod,
  type PausePeriod,
  withoutPause,
} from '@/lib/domain/plan-changes/pause';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { pausePlan } from '@/lib/stores/pause-actions';

import { PAUSE_ICONS } from './pause/PauseCard';
import { PauseEffects } from './pause/PauseEffects';
import { PeriodPicker } from './pause/PeriodPicker';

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

  const savePause = async (): Promise<void> => {
    await pausePlan({ ...period, reason });
    showSuccessToast(t('plan.pause.saved'));
    navigateBack();
  };

  return (
    <Screen
      header={
        <ScreenHeader title={t(openPause ? 'plan.options.editPause' : 'plan.options.pause')} />
      }
      footer={
        <Button
          label={t('plan.pause.confirm', { count: countPauseDays(period) })}
          onPress={savePause}
        />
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
      <PeriodPicker state={state} period={period} onChange={setPeriod} />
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
  // The key resets the form at midnight, when its period may no longer be valid.
  if (defaultPeriod)
    return <PauseForm key={state.today} state={state} defaultPeriod={defaultPeriod} />;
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
