import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StateView } from '@/components/StateView';
import { spacing } from '@/constants/theme';
import { addDays, toCalendarDate } from '@/lib/domain/calendar';
import type { Thread } from '@/lib/domain/chat/thread';
import { formatDate } from '@/lib/domain/format-date';
import { useDeviceStore } from '@/lib/stores/device-store';
import type { ChatMessage } from '@/types/chat';
import type { CalendarDate } from '@/types/primitives';

import { CoachMessage } from './CoachMessage';
import { QuestionMessage } from './QuestionMessage';
import { ReportSheet } from './ReportSheet';

/** In screen heights. The default of 21 would mount about 200 messages of a long thread. */
const RENDER_WINDOW_SIZE = 5;

function getMessageDate(message: ChatMessage): CalendarDate {
  return toCalendarDate(Date.parse(message.createdAt));
}

function DayLabel({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const today = useDeviceStore((state) => state.today);
  const relativeNames = { [today]: t('chat.today'), [addDays(today, -1)]: t('chat.yesterday') };
  return (
    <AppText variant="label" align="center" style={styles.dayLabel}>
      {relativeNames[date] ?? formatDate(date, 'short')}
    </AppText>
  );
}

interface ThreadRowProps {
  message: ChatMessage;
  olderMessage: ChatMessage | undefined;
  onReport: (reply: ChatMessage) => void;
}

const ThreadRow = memo(function ThreadRow({
  message,
  olderMessage,
  onReport,
}: ThreadRowProps): ReactElement {
  const date = getMessageDate(message);
  return (
    <View style={styles.row}>
      {(!olderMessage || getMessageDate(olderMessage) !== date) && <DayLabel date={date} />}
      {message.role === 'user' ? (
        <QuestionMessage question={message} />
      ) : (
        <CoachMessage reply={message} onReport={onReport} />
      )}
    </View>
  );
});

interface ChatThreadProps {
  thread: Thread;
  /** Shown after the newest message. It scrolls, so it takes no room from an open keyboard. */
  children: ReactNode;
}

function EmptyThread({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
      <View style={styles.row}>{children}</View>
      <StateView icon={Sparkles} title={t('chat.intro.title')} message={t('chat.intro.message')}>
        <AppText variant="caption" align="center">
          {t('chat.intro.disclaimer')}
        </AppText>
      </StateView>
    </ScrollView>
  );
}

export function ChatThread({ thread, children }: ChatThreadProps): ReactElement {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [reportedReply, setReportedReply] = useState<ChatMessage | null>(null);
  const newestMessageId = thread[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestMessageId]);

  if (thread.length === 0) return <EmptyThread>{children}</EmptyThread>;
  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={thread}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ThreadRow message={item} olderMessage={thread[index + 1]} onReport={setReportedReply} />
        )}
        ListHeaderComponent={<View style={styles.row}>{children}</View>}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {reportedReply && (
        <ReportSheet reply={reportedReply} onClose={() => setReportedReply(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.screen },
  row: { gap: spacing.md, paddingTop: spacing.md },
  dayLabel: { marginTop: spacing.sm },
});
