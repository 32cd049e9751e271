import { instantSchema } from '@/types/primitives';
import { quizAnswersSchema } from '@/types/quiz';

import { defineAccountValue } from './account-values';

/** The answers of an unfinished quiz, so that a restart loses none. */
export const savedQuizDraft = defineAccountValue(
  'quizDraft',
  quizAnswersSchema.extend({
    /** Identifies the profile that the answers started from; null when there was none. */
    profileUpdatedAt: instantSchema.nullable(),
  }),
);
