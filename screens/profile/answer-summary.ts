import { t } from '@/constants/i18n';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { QuizAnswers, QuizStep } from '@/types/quiz';

function describeGoal({ goal, raceDate }: QuizAnswers): string {
  const goalName = goal ? t(`common.goals.${goal}`) : '';
  return raceDate
    ? t('profile.editor.goalWithDate', { goal: goalName, date: formatDate(raceDate, 'dayMonth') })
    : goalName;
}

/** One line that stands for a collapsed step. */
export function describeStepAnswers(step: QuizStep, answers: QuizAnswers): string {
  switch (step) {
    case 'level':
      return answers.level ? t(`quiz.level.options.${answers.level}.title`) : '';
    case 'goal':
      return describeGoal(answers);
    case 'days':
      return WEEKDAYS_FROM_MONDAY.filter((weekday) => answers.preferredDays.includes(weekday))
        .map((weekday) => t(`common.weekdayAbbreviations.${weekday}`))
        .join(', ');
    case 'duration':
      return t('quiz.duration.option', { count: answers.sessionMinutes });
    case 'body':
      return t('profile.editor.bodySummary', {
        name: answers.displayName,
        age: answers.age,
        weight: answers.weightKg,
      });
    case 'injuries':
      return (
        answers.injuries.map((area) => t(`common.bodyAreas.${area}`)).join(', ') ||
        t('profile.editor.noInjuries')
      );
  }
}
