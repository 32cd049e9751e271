import { quizAnswersSchema } from '@/types/quiz';

import { defineAccountValue } from './account-values';

/** The answers of an unfinished quiz, so that a restart loses none. */
export const savedQuizDraft = defineAccountValue('quizDraft', quizAnswersSchema);
