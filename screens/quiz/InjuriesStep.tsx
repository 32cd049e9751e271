import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { BodyAreaPicker } from '@/components/BodyAreaPicker';
import { TextField } from '@/components/TextField';
import { colors, spacing } from '@/constants/theme';
import { PROFILE_LIMITS } from '@/types/profile';

import type { StepProps } from './step-props';

export function InjuriesStep({ answers, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const hasChestPain = answers.injuries.includes('chest');
  return (
    <>
      <BodyAreaPicker
        selectedAreas={answers.injuries}
        onChange={(injuries) => onChange({ injuries })}
      />
      {hasChestPain && (
        <Banner icon={HeartPulse} color={colors.error} message={t('quiz.injuries.chestWarning')} />
      )}
      {answers.injuries.length > 0 && !hasChestPain && (
        <Banner icon={ShieldCheck} color={colors.success} message={t('quiz.injuries.easyStart')} />
      )}
      <TextField
        label={t('quiz.injuries.notes')}
        placeholder={t('quiz.injuries.notesPlaceholder')}
        hint={t('quiz.injuries.notesCount', {
          length: answers.injuryNotes.length,
          max: PROFILE_LIMITS.injuryNotesLength,
        })}
        multiline
        maxLength={PROFILE_LIMITS.injuryNotesLength}
        value={answers.injuryNotes}
        style={styles.notes}
        onChangeText={(injuryNotes) => onChange({ injuryNotes })}
      />
    </>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: spacing.sm } });
