import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { colors } from '@/constants/theme';
import type { PurchaseOutcome } from '@/lib/stores/purchase-actions';

type NoticeOutcome = Exclude<PurchaseOutcome, 'active'>;

const INFO = { icon: Info, color: colors.textSecondary };
const WAITING = { icon: Hourglass, color: colors.warning };
const FAILURE = { icon: CircleAlert, color: colors.error };

const APPEARANCE: Record<NoticeOutcome, { icon: LucideIcon; color: string }> = {
  cancelled: INFO,
  noPurchase: INFO,
  inactive: INFO,
  pending: WAITING,
  unconfirmed: WAITING,
  trialUsed: WAITING,
  refused: FAILURE,
  otherAccount: FAILURE,
  unknown: FAILURE,
  storeUnavailable: FAILURE,
};

export function PurchaseNotice({ outcome }: { outcome: NoticeOutcome }): ReactElement {
  const { t } = useTranslation();
  return <Banner {...APPEARANCE[outcome]} message={t(`paywall.outcomes.${outcome}`)} />;
}
