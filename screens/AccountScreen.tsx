import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { AccountSection } from './account/AccountSection';
import { LegalDocumentRow } from './profile/LegalDocumentRow';

/** Sign-out and deletion for a runner who has no profile, and so no Profile tab. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('profile.account.title')} />}>
      <AccountSection />
      <ListGroup title={t('profile.privacy.documents')}>
        <LegalDocumentRow document="privacy" />
        <LegalDocumentRow document="terms" />
      </ListGroup>
    </Screen>
  );
}
