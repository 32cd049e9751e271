import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { AccountSection } from './account/AccountSection';
import { SubscriptionSection } from './premium/SubscriptionSection';
import { LegalDocumentRow } from './profile/LegalDocumentRow';

/** For a runner with no profile, and so no Profile tab: a new one, or one who withdrew consent. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('profile.account.title')} />}>
      <AccountSection />
      <SubscriptionSection />
      <ListGroup title={t('profile.privacy.documents')}>
        <LegalDocumentRow document="privacy" />
        <LegalDocumentRow document="terms" />
      </ListGroup>
    </Screen>
  );
}
