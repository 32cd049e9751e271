import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface AiConsentSheetProps {
  isVisible: boolean;
  onDecide: (isGranted: boolean) => unknown;
  /** Called when the sheet is dismissed with no decision. */
  onClose: () => void;
}

/** Says what the plan generator and the chat send to the model, and asks before either does. */
export function AiConsentSheet({
  isVisible,
  onDecide,
  onClose,
}: AiConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('planCreation.consent.title')}
      message={t('planCreation.consent.message')}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon={Send}
          title={t('planCreation.consent.sentTitle')}
          description={t('planCreation.consent.sent')}
        />
        <ListRow
          icon={ShieldCheck}
          iconColor={colors.success}
          title={t('planCreation.consent.withheldTitle')}
          description={t('planCreation.consent.withheld')}
        />
      </ListGroup>
      <AppText variant="caption">{t('planCreation.consent.choice')}</AppText>
      <Button label={t('planCreation.consent.grant')} onPress={() => onDecide(true)} />
      <Button
        label={t('planCreation.consent.decline')}
        variant="ghost"
        onPress={() => onDecide(false)}
      />
    </BottomSheet>
  );
}
