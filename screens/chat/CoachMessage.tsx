import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { ChatMessage } from '@/types/chat';

import { ChatBubble } from './ChatBubble';
import { EmergencyCard } from './EmergencyCard';
import { ProposalCard } from './ProposalCard';

interface CoachMessageProps {
  reply: ChatMessage;
  onReport: (reply: ChatMessage) => void;
}

export function CoachMessage({ reply, onReport }: CoachMessageProps): ReactElement {
  const { t } = useTranslation();
  if (reply.isEmergency) return <EmergencyCard />;
  return (
    <View style={styles.message}>
      <Row gap={0} style={styles.row}>
        <ChatBubble author="coach">
          <AppText selectable aria-label={t('chat.coachMessage', { text: reply.text })}>
            {reply.text}
          </AppText>
        </ChatBubble>
        {!reply.isReported && (
          <Touchable
            aria-label={t('chat.report.action')}
            onPress={() => onReport(reply)}
            style={styles.reportButton}
          >
            <Flag size={15} color={colors.textTertiary} />
          </Touchable>
        )}
      </Row>
      {reply.isReported && <AppText variant="caption">{t('chat.report.reported')}</AppText>}
      {reply.proposal && <ProposalCard reply={reply} proposal={reply.proposal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm },
  row: { alignItems: 'flex-end' },
  reportButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
