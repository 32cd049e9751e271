import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { colors, radii, spacing } from '@/constants/theme';
import { useProfile } from '@/hooks/use-records';
import { QUIZ_STEPS } from '@/types/quiz';

export function QuizHeader({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation();
  const isFirstScreenOfApp = useProfile() === undefined && stepIndex === 0;
  const position = { current: stepIndex + 1, total: QUIZ_STEPS.length };
  return (
    <HeaderBar>
      {isFirstScreenOfApp ? (
        <IconButton
          icon={User}
          label={t('quiz.account')}
          onPress={() => router.navigate('/settings/account')}
        />
      ) : (
        <BackButton />
      )}
      <Row
        accessible
        role="progressbar"
        aria-label={t('quiz.progressLabel', position)}
        gap={spacing.xs}
        style={styles.track}
      >
        {QUIZ_STEPS.map((step, index) => (
          <View key={step} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
      <AppText aria-hidden variant="caption" isTabular>
        {t('quiz.progress', position)}
      </AppText>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent },
});
