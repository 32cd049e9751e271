import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AccentGlow } from '@/components/AccentGlow';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { IconDisc } from '@/components/IconDisc';
import { navigateBack } from '@/components/navigation';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { HeaderBar } from '@/components/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useStoreProducts } from '@/hooks/use-store-products';
import {
  type PurchaseOutcome,
  purchaseProduct,
  restorePurchase,
} from '@/lib/stores/purchase-actions';
import { GuaranteeRules } from '@/screens/premium/GuaranteeRules';
import { openStorePage } from '@/screens/premium/store-links';
import type { Product } from '@/types/premium';

import { BenefitList } from './BenefitList';
import { ProductOptions, ProductOptionsNotice, ProductOptionsSkeleton } from './ProductOptions';
import { PurchaseAction } from './PurchaseAction';
import { PurchaseNotice } from './PurchaseNotice';
import { TextLink } from './TextLink';

const MIN_FULL_LAYOUT_HEIGHT = 780;

function GuaranteeLine(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Row gap={spacing.xs} style={styles.centeredRow}>
      <ShieldCheck size={16} color={colors.success} />
      <AppText variant="caption" style={styles.shrinking}>
        {t('paywall.guarantee')}
      </AppText>
      <TextLink label={t('paywall.guaranteeRules')} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('guarantee.rules.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <GuaranteeRules />
      </BottomSheet>
    </Row>
  );
}

function FooterLinks(): ReactElement {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  return (
    <Row style={[styles.centeredRow, styles.footerLinks]}>
      <TextLink label={t('paywall.links.terms')} onPress={() => router.navigate('/legal/terms')} />
      <TextLink
        label={t('paywall.links.privacy')}
        onPress={() => router.navigate('/legal/privacy')}
      />
      <TextLink
        label={t('paywall.links.manage')}
        onPress={() => openStorePage('manage', entitlement)}
      />
    </Row>
  );
}

export function PaywallOffer(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const { status, products, reload } = useStoreProducts();
  const [chosenProduct, setChosenProduct] = useState<Product>('annual');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const selected = products.find(({ product }) => product === chosenProduct) ?? products[0];

  const runStoreAction = async (action: () => Promise<PurchaseOutcome>): Promise<void> => {
    setIsBusy(true);
    setOutcome(await action().finally(() => setIsBusy(false)));
  };

  const header = (
    <HeaderBar>
      <IconButton icon={X} label={t('common.close')} onPress={navigateBack} />
      <Button
        label={t('paywall.restore')}
        variant="ghost"
        isDisabled={isBusy || status === 'offline'}
        onPress={() => runStoreAction(restorePurchase)}
        style={styles.restore}
      />
    </HeaderBar>
  );
  const footer = (
    <>
      {outcome && outcome !== 'active' && <PurchaseNotice outcome={outcome} />}
      {status === 'unavailable' && <Button label={t('common.retry')} onPress={reload} />}
      {(status === 'loading' || status === 'offline') && (
        <Button label={t('paywall.subscribe')} isDisabled onPress={reload} />
      )}
      {selected && (
        <PurchaseAction
          storeProduct={selected}
          outcome={outcome}
          isBusy={isBusy}
          onPurchase={() => runStoreAction(() => purchaseProduct(selected.product))}
        />
      )}
      <FooterLinks />
    </>
  );

  return (
    <Screen
      background={<AccentGlow />}
      header={header}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.hero}>
        {!isCompact && <IconDisc icon={Crown} size={56} />}
        <AppText
          role="heading"
          variant={isCompact ? 'subtitle' : 'title'}
          align="center"
          style={!isCompact && styles.title}
        >
          {t('paywall.title')}
        </AppText>
      </View>
      <BenefitList isCompact={isCompact} />
      <View>
        {status === 'loading' && <ProductOptionsSkeleton />}
        {status === 'offline' && (
          <ProductOptionsNotice icon={WifiOff} message={t('paywall.offline')} />
        )}
        {status === 'unavailable' && (
          <ProductOptionsNotice icon={Store} message={t('paywall.outcomes.storeUnavailable')} />
        )}
        {selected && (
          <ProductOptions
            products={products}
            selectedProduct={selected.product}
            onSelect={setChosenProduct}
          />
        )}
        <GuaranteeLine />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', paddingTop: 0, paddingBottom: 0 },
  restore: { marginRight: -spacing.lg },
  hero: { alignItems: 'center', gap: spacing.sm },
  title: { maxWidth: 270 },
  centeredRow: { justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
  // The links' 44-point targets reach into the margins around the row.
  footerLinks: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
