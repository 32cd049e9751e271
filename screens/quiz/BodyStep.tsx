import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/theme';
import { useProfile } from '@/hooks/use-records';
import { isHeightInMetres } from '@/lib/domain/parse-input';
import { needsGuardianConsent } from '@/lib/domain/quiz/answers';
import { PROFILE_LIMITS, sexSchema } from '@/types/profile';

import type { StepProps } from './step-props';

const MAX_NUMBER_LENGTH = 10;

function ConsentFields({ answers, getErrorMessage, onChange }: StepProps): ReactElement | null {
  const { t } = useTranslation();
  // A runner with a profile has consented already, and withdraws in the privacy settings.
  const needsHealthConsent = useProfile() === undefined;
  if (!needsHealthConsent && !needsGuardianConsent(answers)) return null;
  return (
    <Card shape="row" style={styles.consent}>
      {needsHealthConsent && (
        <CheckboxRow
          label={t('quiz.body.healthConsent')}
          isChecked={answers.hasHealthConsent}
          onChange={(hasHealthConsent) => onChange({ hasHealthConsent })}
        />
      )}
      <FieldError message={getErrorMessage('healthConsentMissing')} />
      {needsGuardianConsent(answers) && (
        <CheckboxRow
          label={t('quiz.body.guardianConsent')}
          isChecked={answers.hasGuardianConsent}
          onChange={(hasGuardianConsent) => onChange({ hasGuardianConsent })}
        />
      )}
      <FieldError message={getErrorMessage('guardianConsentMissing')} />
      <Button
        variant="ghost"
        label={t('quiz.body.privacyLink')}
        onPress={() => router.navigate('/legal/privacy')}
      />
    </Card>
  );
}

export function BodyStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const { answers, getErrorMessage, onChange } = props;
  return (
    <>
      <Row gap={spacing.sm} style={styles.fields}>
        <TextField
          label={t('quiz.body.name')}
          autoCapitalize="words"
          autoComplete="given-name"
          maxLength={PROFILE_LIMITS.displayNameLength}
          value={answers.displayName}
          error={getErrorMessage('nameMissing')}
          style={styles.name}
          onChangeText={(displayName) => onChange({ displayName })}
        />
        <TextField
          label={t('quiz.body.age')}
          unit={t('quiz.body.ageUnit')}
          inputMode="numeric"
          maxLength={MAX_NUMBER_LENGTH}
          value={answers.age}
          error={getErrorMessage('ageInvalid')}
          style={styles.measurement}
          onChangeText={(age) => onChange({ age })}
        />
      </Row>
      <Row gap={spacing.sm} style={styles.fields}>
        <TextField
          label={t('quiz.body.weight')}
          unit={t('quiz.body.weightUnit')}
          inputMode="decimal"
          maxLength={MAX_NUMBER_LENGTH}
          value={answers.weightKg}
          error={getErrorMessage('weightInvalid')}
          style={styles.measurement}
          onChangeText={(weightKg) => onChange({ weightKg })}
        />
        <TextField
          label={t('quiz.body.height')}
          unit={t(isHeightInMetres(answers.heightCm) ? 'common.units.m' : 'quiz.body.heightUnit')}
          inputMode="decimal"
          maxLength={MAX_NUMBER_LENGTH}
          value={answers.heightCm}
          error={getErrorMessage('heightInvalid')}
          style={styles.measurement}
          onChangeText={(heightCm) => onChange({ heightCm })}
        />
      </Row>
      <AppText variant="label">{t('quiz.body.sex')}</AppText>
      <Row gap={spacing.sm} isWrapping>
        {sexSchema.options.map((sex) => (
          <ChoiceChip
            key={sex}
            label={t(`quiz.body.sexes.${sex}`)}
            isSelected={answers.sex === sex}
            style={styles.sex}
            onPress={() => onChange({ sex: answers.sex === sex ? null : sex })}
          />
        ))}
      </Row>
      <ConsentFields {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  name: { flex: 1.5 },
  measurement: { flex: 1 },
  sex: { flexGrow: 1, paddingHorizontal: spacing.sm },
  consent: { marginTop: spacing.sm, gap: spacing.sm, paddingBottom: spacing.xs },
});
