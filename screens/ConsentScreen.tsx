import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AiConsentSheet } from '@/components/AiConsentSheet';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { colors } from '@/constants/theme';
import { toCalendarDate } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import { useRecordStore } from '@/lib/stores/record-store';
import { recordConsent } from '@/lib/stores/settings-actions';
import { SINGLETON_ID } from '@/types/records';
import type { ConsentKind } from '@/types/settings';

import { WithdrawalSheet } from './profile/WithdrawalSheet';

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const consent = useRecordStore((state) => state.records.consent.get(SINGLETON_ID));
  const [openSheet, setOpenSheet] = useState<'ai' | 'withdrawal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const describeGrant = (kind: ConsentKind): string | undefined => {
    const decision = consent?.[kind];
    if (!decision?.isGranted) return undefined;
    const date = formatDate(toCalendarDate(Date.parse(decision.decidedAt)), 'full');
    return t('profile.privacy.grantedOn', { date });
  };

  const saveAiConsent = async (isGranted: boolean): Promise<void> => {
    await recordConsent('ai', isGranted);
    closeSheet();
  };

  // Granting goes through the sheet that says what is sent.
  const handleAiSwitch = async (isOn: boolean): Promise<void> => {
    if (isOn) setOpenSheet('ai');
    else await saveAiConsent(false);
  };

  return (
    <Screen header={<ScreenHeader title={t('profile.privacy.title')} />}>
      <AppText color={colors.textSecondary}>{t('profile.privacy.intro')}</AppText>
      <ListGroup title={t('profile.privacy.aiTitle')}>
        <SwitchRow
          icon={Sparkles}
          title={t('profile.privacy.ai')}
          description={t('profile.privacy.aiDescription')}
          isOn={consent?.ai?.isGranted ?? false}
          onChange={handleAiSwitch}
        />
      </ListGroup>
      <AppText variant="caption">{t('profile.privacy.aiNote')}</AppText>
      <ListGroup title={t('profile.privacy.healthTitle')}>
        <ListRow
          icon={HeartPulse}
          title={t('profile.privacy.health')}
          description={describeGrant('healthData')}
        />
        {consent?.guardian?.isGranted && (
          <ListRow
            icon={Users}
            title={t('profile.privacy.guardian')}
            description={describeGrant('guardian')}
          />
        )}
      </ListGroup>
      <Button
        variant="danger"
        label={t('profile.privacy.withdraw')}
        onPress={() => setOpenSheet('withdrawal')}
      />
      <AiConsentSheet
        isVisible={openSheet === 'ai'}
        onDecide={saveAiConsent}
        onClose={closeSheet}
      />
      {openSheet === 'withdrawal' && <WithdrawalSheet onClose={closeSheet} />}
    </Screen>
  );
}
