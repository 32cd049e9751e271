import Activity from 'lucide-react-native/icons/activity';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/theme';

const BENEFITS = [
  { key: 'adaptation', icon: Sparkles },
  { key: 'cadence', icon: Activity },
  { key: 'dashboard', icon: TrendingUp },
  { key: 'support', icon: LifeBuoy },
] as const;

/** `isCompact` drops the descriptions, so that the prices stay in view on a short screen. */
export function BenefitList({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={isCompact ? styles.compactList : styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} accessible>
          <IconDisc icon={icon} size={isCompact ? 28 : 38} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`paywall.benefits.${key}.title`)}</AppText>
            {!isCompact && (
              <AppText variant="caption">{t(`paywall.benefits.${key}.description`)}</AppText>
            )}
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.xs },
  compactList: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
