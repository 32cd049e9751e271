import { Stack, useGlobalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Screen } from '@/components/Screen';
import { showFailureToast } from '@/components/toast';
import { STACK_OPTIONS } from '@/constants/library-themes';
import { loadQuiz } from '@/lib/stores/quiz-store';
import { goalSchema } from '@/types/profile';

/** Each step is a screen of this stack, so the system's Back gesture returns one step. */
export function QuizLayout(): ReactElement {
  const { goal } = useGlobalSearchParams();
  const [nextGoal] = useState(goalSchema.safeParse(goal).data);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadQuiz(nextGoal)
      .catch(showFailureToast)
      .finally(() => setIsLoaded(true));
  }, [nextGoal]);

  return isLoaded ? <Stack screenOptions={STACK_OPTIONS} /> : <Screen />;
}
