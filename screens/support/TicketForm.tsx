import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { TextField } from '@/components/TextField';
import { showSuccessToast } from '@/components/toast';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { formatNumber } from '@/lib/domain/format';
import { submitTicket } from '@/lib/stores/ticket-delivery';
import { MAX_SUPPORT_TEXT_LENGTH, supportTextSchema } from '@/types/premium';

export function TicketForm(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { length } = text.trim();
  const leaveGuard = useLeaveGuard(length > 0);
  const lengths = {
    length: formatNumber(length),
    maxLength: formatNumber(MAX_SUPPORT_TEXT_LENGTH),
  };

  const handleSubmit = async (): Promise<void> => {
    if (!supportTextSchema.safeParse(text).success) {
      setError(length === 0 ? t('support.form.empty') : t('support.form.tooLong', lengths));
      return;
    }
    await submitTicket(text);
    setText('');
    Keyboard.dismiss();
    showSuccessToast(t('support.form.saved'));
  };

  return (
    <>
      <TextField
        label={t('support.form.label')}
        placeholder={t('support.form.placeholder')}
        hint={t('support.form.hint', lengths)}
        error={error}
        multiline
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
      />
      <View>
        <Button label={t('support.form.send')} icon={Send} onPress={handleSubmit} />
        {/* Sending empties the field, so a second tap would report an empty message. */}
        {text === '' && <DoubleTapGuard />}
      </View>
      <ConfirmSheet
        isVisible={leaveGuard.isAsking}
        title={t('support.discard.title')}
        message={t('support.discard.message')}
        confirmLabel={t('support.discard.confirm')}
        cancelLabel={t('support.discard.cancel')}
        isDestructive
        onConfirm={leaveGuard.confirmLeave}
        onClose={leaveGuard.cancelLeave}
      />
    </>
  );
}
