import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useActivePlan } from '@/hooks/use-records';
import type { Thread } from '@/lib/domain/chat/thread';
import { CONTEXT_LIMITS } from '@/types/chat';

const PLAN_QUESTION_KEYS = ['week', 'tired', 'nextWorkout'] as const;
const GENERAL_QUESTION_KEYS = ['fartlek', 'food', 'breathing'] as const;

interface SuggestedQuestionsProps {
  thread: Thread;
  onSelect: (text: string) => Promise<unknown>;
}

/** Leaves out the questions that were just asked. */
export function SuggestedQuestions({ thread, onSelect }: SuggestedQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const hasPlan = useActivePlan() !== undefined;
  const recentTexts = thread.slice(0, CONTEXT_LIMITS.messageCount).map(({ text }) => text);
  const questions = [...(hasPlan ? PLAN_QUESTION_KEYS : []), ...GENERAL_QUESTION_KEYS]
    .map((key) => t(`chat.suggestions.${key}`))
    .filter((question) => !recentTexts.includes(question));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {questions.map((question) => (
        <Touchable key={question} hasHaptics onPress={() => onSelect(question)} style={styles.chip}>
          <AppText variant="captionStrong">{question}</AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen, marginBottom: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
  },
});
