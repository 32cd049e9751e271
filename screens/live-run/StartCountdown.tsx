import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentGlow } from '@/components/AccentGlow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FadeIn } from '@/components/FadeIn';
import { Screen } from '@/components/Screen';
import { applyOpacity, colors, radii, shadows, spacing } from '@/constants/theme';
import { cancelRun } from '@/lib/stores/tracking-actions';
import type { LiveRun } from '@/lib/stores/tracking-store';

import { summarizeStep } from './step-text';

export function StartCountdown({ liveRun }: { liveRun: LiveRun }): ReactElement {
  const { t } = useTranslation();
  const { countdownS, state } = liveRun;
  const { workout } = state.setup;
  const [firstStep] = state.guidance.steps;

  useEffect(() => {
    void selectionAsync();
  }, [countdownS]);

  return (
    <Screen
      background={<AccentGlow />}
      contentStyle={styles.content}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={cancelRun} />}
    >
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <FadeIn key={countdownS}>
            <AppText
              variant="heroFigure"
              color={colors.accent}
              aria-live="assertive"
              style={styles.digit}
            >
              {countdownS}
            </AppText>
          </FadeIn>
        </View>
      </View>
      <AppText role="heading" variant="title">
        {t('liveRun.countdown.title')}
      </AppText>
      <AppText variant="lead" color={colors.textSecondary} align="center">
        {workout && firstStep ? summarizeStep(firstStep, workout) : t('liveRun.freeRun')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  outerRing: {
    marginBottom: spacing.xl,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: applyOpacity(colors.accent, 0.25),
  },
  innerRing: {
    width: 220,
    height: 220,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 6,
    borderRadius: radii.pill,
    borderColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
  digit: { fontSize: 128, lineHeight: 150 },
});
