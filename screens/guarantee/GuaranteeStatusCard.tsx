import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';
import type { GuaranteeProgress } from '@/lib/domain/premium/guarantee';
import type { GuaranteeClaim } from '@/types/premium';

export type GuaranteeStatus =
  GuaranteeProgress['status'] | GuaranteeClaim['status'] | 'premiumOnly';

const APPEARANCE: Record<GuaranteeStatus, { icon: LucideIcon; color: string }> = {
  premiumOnly: { icon: ShieldCheck, color: colors.accent },
  inProgress: { icon: ShieldCheck, color: colors.accent },
  claimable: { icon: ShieldCheck, color: colors.accent },
  improved: { icon: TrendingUp, color: colors.success },
  notComparable: { icon: Info, color: colors.warning },
  submitted: { icon: Hourglass, color: colors.warning },
  approved: { icon: CircleCheck, color: colors.success },
  rejected: { icon: CircleX, color: colors.error },
};

interface GuaranteeStatusCardProps {
  status: GuaranteeStatus;
  children: ReactNode;
}

export function GuaranteeStatusCard({ status, children }: GuaranteeStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCE[status];
  return (
    <Card accentColor={color} isTinted>
      <Row>
        <IconDisc icon={icon} color={color} size={48} />
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {t(`guarantee.statuses.${status}.title`)}
        </AppText>
      </Row>
      <AppText color={colors.textSecondary}>{t(`guarantee.statuses.${status}.message`)}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
