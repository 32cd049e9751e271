import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/theme';
import type { QuizAnswers, QuizStep } from '@/types/quiz';

import { describeStepAnswers } from './answer-summary';

const STEP_ICONS = {
  level: Footprints,
  goal: Target,
  days: Calendar,
  duration: Clock,
  body: User,
  injuries: HeartPulse,
};

interface StepToggleProps {
  step: QuizStep;
  answers: QuizAnswers;
  isExpanded: boolean;
  hasErrors: boolean;
  onPress: () => void;
}

export function StepToggle({
  step,
  answers,
  isExpanded,
  hasErrors,
  onPress,
}: StepToggleProps): ReactElement {
  const { t } = useTranslation();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <ListGroup>
      <ListRow
        icon={STEP_ICONS[step]}
        iconColor={hasErrors ? colors.error : colors.accent}
        title={t(`profile.editor.steps.${step}`)}
        description={
          hasErrors ? t('profile.editor.needsReview') : describeStepAnswers(step, answers)
        }
        trailing={<Chevron size={18} color={colors.textSecondary} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
