import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AiConsentSheet } from '@/components/AiConsentSheet';
import { BottomSheet } from '@/components/BottomSheet';
import { Screen } from '@/components/Screen';
import { useConsent, useProfile } from '@/hooks/use-records';
import { isEmergencyMessage } from '@/lib/domain/chat/emergency';
import { validateQuestion } from '@/lib/domain/chat/thread';
import { sendQuestion } from '@/lib/stores/chat-actions';
import { useChatDeliveryStore } from '@/lib/stores/chat-delivery';
import { selectThread } from '@/lib/stores/chat-messages';
import { useRecordStore } from '@/lib/stores/record-store';
import { recordConsent } from '@/lib/stores/settings-actions';

import { ChatComposer } from './chat/ChatComposer';
import { ChatHeader } from './chat/ChatHeader';
import { ConsentNotice, LimitNotice, StorageNotice } from './chat/ChatNotices';
import { ChatThread } from './chat/ChatThread';
import { EmergencyCard } from './chat/EmergencyCard';
import { SuggestedQuestions } from './chat/SuggestedQuestions';
import { TypingIndicator } from './chat/TypingIndicator';
import { useChatDraft } from './chat/use-chat-draft';
import { useChatQuota } from './chat/use-chat-quota';

export function CoachChatScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const thread = useRecordStore((state) => selectThread(state.records));
  const { sendingMessageId, storageError } = useChatDeliveryStore();
  const aiConsent = useConsent('ai');
  const quota = useChatQuota();
  const [draft, setDraft] = useChatDraft();
  /** Set while the consent sheet is open. `question` is sent if the runner agrees. */
  const [consentRequest, setConsentRequest] = useState<{ question: string | null } | null>(null);
  const [hasUnsavedEmergency, setHasUnsavedEmergency] = useState(false);
  const isAtLimit = quota?.remainingCount === 0;
  // No offer or suggestion competes with the emergency card.
  const isEmergencyShown = thread[0]?.isEmergency === true;

  if (!profile) return <Redirect href="/quiz" />;

  const storeQuestion = async (text: string): Promise<void> => {
    try {
      await sendQuestion(text);
      // An emergency is accepted at any length but stored truncated, so the field keeps it whole.
      if (text === draft && validateQuestion(text) === null) setDraft('');
    } catch (error) {
      // A full disk must not withhold the emergency reply.
      if (!isEmergencyMessage(text)) throw error;
      setHasUnsavedEmergency(true);
    }
  };

  const askQuestion = async (text: string): Promise<void> => {
    const isEmergency = isEmergencyMessage(text);
    // The emergency card and the consent sheet each need the whole screen.
    if (isEmergency || !aiConsent) Keyboard.dismiss();
    if (isEmergency || aiConsent) await storeQuestion(text);
    else setConsentRequest({ question: text });
  };

  const decideConsent = async (isGranted: boolean): Promise<void> => {
    await recordConsent('ai', isGranted);
    setConsentRequest(null);
    if (isGranted && consentRequest?.question) await storeQuestion(consentRequest.question);
  };

  return (
    <Screen
      isScrollable={false}
      header={<ChatHeader quota={quota} />}
      footer={
        <>
          {draft === '' && !isAtLimit && !isEmergencyShown && (
            <SuggestedQuestions thread={thread} onSelect={askQuestion} />
          )}
          <ChatComposer text={draft} onChangeText={setDraft} onSubmit={() => askQuestion(draft)} />
        </>
      }
    >
      <ChatThread thread={thread}>
        {sendingMessageId !== null && <TypingIndicator />}
        {storageError !== null && <StorageNotice error={storageError} />}
        {!isEmergencyShown && aiConsent === false && (
          <ConsentNotice onReview={() => setConsentRequest({ question: null })} />
        )}
        {!isEmergencyShown && isAtLimit && <LimitNotice limit={quota.limit} />}
      </ChatThread>
      <BottomSheet
        isVisible={hasUnsavedEmergency}
        title={t('chat.title')}
        onClose={() => setHasUnsavedEmergency(false)}
      >
        <EmergencyCard />
      </BottomSheet>
      <AiConsentSheet
        isVisible={consentRequest !== null}
        onDecide={decideConsent}
        onClose={() => setConsentRequest(null)}
      />
    </Screen>
  );
}
