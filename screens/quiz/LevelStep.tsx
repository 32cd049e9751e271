import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FieldError } from '@/components/FieldError';
import { IconDisc } from '@/components/IconDisc';
import { OptionCard } from '@/components/OptionCard';
import { Row } from '@/components/Row';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/theme';
import { hasRunningHistory } from '@/lib/domain/quiz/answers';
import { goalSchema, levelSchema } from '@/types/profile';

import type { StepProps } from './step-props';

const LEVEL_ICONS = { never: Sprout, under5k: Footprints, from5to10k: Flame, over10k: Mountain };

function RunningHistoryFields({ answers, getErrorMessage, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { recentRaceDistance } = answers;
  return (
    <Card shape="row">
      <AppText variant="bodyStrong">
        {t('quiz.level.historyTitle')} <AppText variant="caption">{t('common.optional')}</AppText>
      </AppText>
      <TextField
        label={t('quiz.level.longestRun')}
        placeholder={t('quiz.level.longestRunPlaceholder')}
        unit={t('common.units.km')}
        inputMode="decimal"
        maxLength={10}
        value={answers.longestRunKm}
        error={getErrorMessage('longestRunInvalid')}
        onChangeText={(longestRunKm) => onChange({ longestRunKm })}
      />
      <AppText variant="label">{t('quiz.level.recentRace')}</AppText>
      <Row gap={spacing.sm}>
        {goalSchema.options.map((distance) => (
          <ChoiceChip
            key={distance}
            role="checkbox"
            label={t(`quiz.goal.badges.${distance}`)}
            isSelected={distance === recentRaceDistance}
            style={styles.distance}
            onPress={() =>
              onChange({ recentRaceDistance: distance === recentRaceDistance ? null : distance })
            }
          />
        ))}
      </Row>
      {recentRaceDistance && (
        <TextField
          label={t('quiz.level.raceTime')}
          placeholder={t(`quiz.level.raceTimePlaceholders.${recentRaceDistance}`)}
          keyboardType="numbers-and-punctuation"
          maxLength={16}
          value={answers.recentRaceTime}
          error={getErrorMessage('raceTimeInvalid')}
          onChangeText={(recentRaceTime) => onChange({ recentRaceTime })}
        />
      )}
    </Card>
  );
}

export function LevelStep(props: StepProps): ReactElement {
  const { t } = useTranslation();
  const { answers, getErrorMessage, onChange } = props;
  return (
    <>
      <FieldError message={getErrorMessage('levelMissing')} />
      {levelSchema.options.map((level) => (
        <OptionCard
          key={level}
          title={t(`quiz.level.options.${level}.title`)}
          description={t(`quiz.level.options.${level}.description`)}
          leading={<IconDisc icon={LEVEL_ICONS[level]} size={48} />}
          isSelected={answers.level === level}
          onPress={() => onChange({ level })}
        />
      ))}
      {hasRunningHistory(answers) && <RunningHistoryFields {...props} />}
    </>
  );
}

const styles = StyleSheet.create({ distance: { flex: 1, paddingHorizontal: 0 } });
