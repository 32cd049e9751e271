import type { AnswerError } from '@/lib/domain/quiz/validation';
import type { QuizAnswers } from '@/types/quiz';

export interface StepProps {
  answers: QuizAnswers;
  /** The message of the first of `errors` that is being shown. */
  getErrorMessage: (...errors: AnswerError[]) => string | undefined;
  onChange: (changes: Partial<QuizAnswers>) => void;
}
