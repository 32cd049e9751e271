import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { retryQuestion } from '@/lib/stores/chat-actions';
import { useChatDeliveryStore } from '@/lib/stores/chat-delivery';
import type { ChatMessage } from '@/types/chat';

import { ChatBubble } from './ChatBubble';

const STATUS_ICON_SIZE = 14;

function FailureStatus({ question }: { question: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => retryQuestion(question)} style={styles.retry}>
      <Row gap={6} isWrapping style={styles.status}>
        <CircleAlert size={STATUS_ICON_SIZE} color={colors.error} />
        <AppText variant="caption" color={colors.error}>
          {t(question.isOverLimit ? 'chat.delivery.overLimit' : 'chat.delivery.failed')}
        </AppText>
        <AppText variant="captionStrong" style={styles.link}>
          {t('common.retry')}
        </AppText>
      </Row>
    </Touchable>
  );
}

export function QuestionMessage({ question }: { question: ChatMessage }): ReactElement {
  const { t } = useTranslation();
  const isSending = useChatDeliveryStore((state) => state.sendingMessageId === question.id);
  return (
    <View>
      <ChatBubble author="user">
        <AppText
          selectable
          color={colors.onAccent}
          aria-label={t('chat.ownMessage', { text: question.text })}
        >
          {question.text}
        </AppText>
      </ChatBubble>
      {question.state === 'pending' && !isSending && (
        <Row gap={6} style={[styles.status, styles.pending]}>
          <Clock size={STATUS_ICON_SIZE} color={colors.textSecondary} />
          <AppText variant="caption">{t('chat.delivery.pending')}</AppText>
        </Row>
      )}
      {question.state === 'failed' && <FailureStatus question={question} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'flex-end' },
  pending: { marginTop: spacing.xs },
  retry: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  link: { textDecorationLine: 'underline' },
});
