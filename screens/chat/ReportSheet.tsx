import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { OptionCard } from '@/components/OptionCard';
import { showSuccessToast } from '@/components/toast';
import { reportReply, type ReportReason } from '@/lib/stores/chat-actions';
import type { ChatMessage } from '@/types/chat';

const REASONS: readonly ReportReason[] = ['unsafe', 'incorrect', 'offensive', 'unhelpful'];

interface ReportSheetProps {
  reply: ChatMessage;
  onClose: () => void;
}

export function ReportSheet({ reply, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);

  const submitReport = async (): Promise<void> => {
    if (selectedReason === null) return;
    await reportReply(reply, selectedReason);
    onClose();
    showSuccessToast(t('chat.report.submitted'));
  };

  return (
    <BottomSheet
      isVisible
      title={t('chat.report.title')}
      message={t('chat.report.message')}
      onClose={onClose}
    >
      {REASONS.map((reason) => (
        <OptionCard
          key={reason}
          title={t(`chat.report.reasons.${reason}`)}
          isSelected={reason === selectedReason}
          onPress={() => setSelectedReason(reason)}
        />
      ))}
      <Button
        label={t('chat.report.submit')}
        isDisabled={selectedReason === null}
        onPress={submitReport}
      />
    </BottomSheet>
  );
}
