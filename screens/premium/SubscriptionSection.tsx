import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useIsPremium } from '@/hooks/use-records';
import { useDeviceStore } from '@/lib/stores/device-store';
import type { Entitlement } from '@/types/premium';

import { openStorePage } from './store-links';
import { describeRenewal } from './subscription-status';

interface StatusCardProps {
  title: string;
  message: string;
  onPress?: () => void;
}

function StatusCard({ title, message, onPress }: StatusCardProps): ReactElement {
  return (
    <Card shape="row" accentColor={colors.accent} isTinted onPress={onPress}>
      <Row>
        <IconDisc icon={Crown} color={colors.onAccent} backgroundColor={colors.accent} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
        {onPress && <ChevronRight size={18} color={colors.accent} />}
      </Row>
    </Card>
  );
}

function ActiveStatusCard({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useDeviceStore((state) => state.nowMs);
  const { tier, product } = entitlement;
  const title =
    tier === 'premium' && product
      ? t(`paywall.products.${product}.fullName`)
      : t('paywall.section.trialName');
  return <StatusCard title={title} message={describeRenewal(entitlement, nowMs)} />;
}

/** The Profile tab's subscription status, with the ways to the store, the guarantee and support. */
export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const isPremium = useIsPremium();
  const offerKey = entitlement?.premiumSince ? 'expired' : 'upsell';
  return (
    <>
      {entitlement && isPremium ? (
        <ActiveStatusCard entitlement={entitlement} />
      ) : (
        <StatusCard
          title={t(`paywall.section.${offerKey}Title`)}
          message={t(`paywall.section.${offerKey}Message`)}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      <ListGroup title={t('paywall.section.title')}>
        {entitlement && (
          <ListRow
            icon={CreditCard}
            title={t('paywall.section.manage')}
            trailing={<ExternalLink size={18} color={colors.textSecondary} />}
            onPress={() => openStorePage('manage', entitlement)}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          title={t('guarantee.request')}
          onPress={() => router.navigate('/guarantee')}
        />
        <ListRow
          icon={LifeBuoy}
          title={t('support.title')}
          onPress={() => router.navigate('/support')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
