import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useIsPremium } from '@/hooks/use-records';

/** Says that adaptation is on, or opens the paywall for a free runner. */
export function AutomaticAdaptationRow(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <ListRow
      icon={Sparkles}
      title={t('adaptation.premium.title')}
      description={t(isPremium ? 'adaptation.premium.active' : 'adaptation.premium.upsell')}
      onPress={isPremium ? undefined : () => router.navigate('/paywall')}
    />
  );
}
