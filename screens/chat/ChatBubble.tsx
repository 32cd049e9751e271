import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import type { ChatMessage } from '@/types/chat';

/** Leaves room for a button beside a bubble or a card on the narrowest phone. */
export const MAX_BUBBLE_WIDTH = '86%';

interface ChatBubbleProps {
  author: ChatMessage['role'];
  children: ReactNode;
}

export function ChatBubble({ author, children }: ChatBubbleProps): ReactElement {
  return <View style={[styles.bubble, styles[author]]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: MAX_BUBBLE_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.bar,
    backgroundColor: colors.accent,
  },
  coach: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.bar,
    backgroundColor: colors.control,
  },
});
