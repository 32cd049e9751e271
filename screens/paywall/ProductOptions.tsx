import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { Touchable } from '@/components/Touchable';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import type { StoreProduct } from '@/lib/services/billing';
import type { Product } from '@/types/premium';

const MONTHS_PER_YEAR = 12;
const OPTION_HEIGHT = 66;

function formatMonthlyEquivalent({ price, currencyCode }: StoreProduct): string {
  return new Intl.NumberFormat('pt-BR', { style: 'currency', currency: currencyCode }).format(
    price / MONTHS_PER_YEAR,
  );
}

interface ProductOptionProps {
  storeProduct: StoreProduct;
  description: string;
  savingPercent?: number;
  isSelected: boolean;
  onSelect: (product: Product) => void;
}

function ProductOption({
  storeProduct: { product, displayPrice },
  description,
  savingPercent = 0,
  isSelected,
  onSelect,
}: ProductOptionProps): ReactElement {
  const { t } = useTranslation();
  const Mark = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptics
      onPress={() => onSelect(product)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Mark size={22} color={isSelected ? colors.accent : colors.textTertiary} />
      <View style={styles.details}>
        <Row isSpread isWrapping gap={spacing.xs}>
          <AppText variant="heading">{t(`paywall.products.${product}.name`)}</AppText>
          <Figure
            variant="heading"
            value={displayPrice}
            unit={t(`paywall.products.${product}.period`)}
          />
        </Row>
        <AppText variant="caption">{description}</AppText>
      </View>
      {savingPercent > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color={colors.onAccent}>
            {t('paywall.saving', { percent: savingPercent })}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

interface ProductOptionsProps {
  products: readonly StoreProduct[];
  selectedProduct: Product;
  onSelect: (product: Product) => void;
}

export function ProductOptions({
  products,
  selectedProduct,
  onSelect,
}: ProductOptionsProps): ReactElement {
  const { t } = useTranslation();
  const annual = products.find(({ product }) => product === 'annual');
  const monthly = products.find(({ product }) => product === 'monthly');
  return (
    <View role="radiogroup" style={styles.options}>
      {annual && (
        <ProductOption
          storeProduct={annual}
          description={t('paywall.products.monthly.recurringPrice', {
            price: formatMonthlyEquivalent(annual),
          })}
          savingPercent={
            monthly && Math.floor(100 * (1 - annual.price / (MONTHS_PER_YEAR * monthly.price)))
          }
          isSelected={selectedProduct === 'annual'}
          onSelect={onSelect}
        />
      )}
      {monthly && (
        <ProductOption
          storeProduct={monthly}
          description={t('paywall.billedMonthly')}
          isSelected={selectedProduct === 'monthly'}
          onSelect={onSelect}
        />
      )}
    </View>
  );
}

/** Holds the options' space while the store answers. */
export function ProductOptionsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('paywall.loadingPrices')}
      style={styles.options}
    >
      {[0, 1].map((index) => (
        <View key={index} style={styles.option}>
          <Circle size={22} color={colors.track} />
          <Row isSpread style={styles.details}>
            <View style={styles.skeletonText} />
            <View style={styles.skeletonText} />
          </Row>
        </View>
      ))}
    </View>
  );
}

/** Takes the options' space when the prices cannot be loaded. */
export function ProductOptionsNotice({
  icon,
  message,
}: {
  icon: LucideIcon;
  message: string;
}): ReactElement {
  return (
    <Card shape="row" style={styles.notice}>
      <IconDisc icon={icon} color={colors.warning} />
      <AppText role="status" align="center">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, marginTop: spacing.xs },
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.07) },
  notice: {
    minHeight: 2 * OPTION_HEIGHT + spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: { flex: 1 },
  badge: {
    position: 'absolute',
    top: 0,
    transform: [{ translateY: '-60%' }],
    right: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  skeletonText: {
    width: '35%',
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
