import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { colors } from '@/constants/theme';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useSyncOnMount } from '@/hooks/use-sync-on-mount';
import {
  evaluateGuarantee,
  GUARANTEE_DAY_COUNT,
  GUARANTEE_RUN_COUNT,
} from '@/lib/domain/premium/guarantee';
import type { CategoryComparison, PacePair } from '@/lib/domain/premium/pace-comparison';
import { useDeviceStore } from '@/lib/stores/device-store';
import { useRecordStore } from '@/lib/stores/record-store';
import { SINGLETON_ID } from '@/types/records';

import { GuaranteeAction } from './guarantee/GuaranteeAction';
import { GuaranteeStatusCard } from './guarantee/GuaranteeStatusCard';
import { GuaranteeRules } from './premium/GuaranteeRules';
import { LabeledBar } from './premium/LabeledBar';
import { CategoryComparisonRow, PaceComparison } from './premium/PaceComparison';
import { SupportReply } from './premium/SupportReply';

interface RequirementBarProps {
  label: string;
  value: number;
  target: number;
}

function RequirementBar({ label, value, target }: RequirementBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LabeledBar
      label={label}
      value={t('guarantee.progress.count', { value, target })}
      progress={value / target}
      color={value >= target ? colors.success : colors.accent}
    />
  );
}

interface ComparisonCardProps {
  paces: PacePair;
  comparisons: readonly CategoryComparison[];
}

function ComparisonCard({ paces, comparisons }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('guarantee.comparison.title')}
      </AppText>
      <PaceComparison
        baselinePace={paces.baselinePace}
        currentPace={paces.currentPace}
        baselineLabel={t('guarantee.comparison.baseline')}
        currentLabel={t('guarantee.comparison.current')}
      />
      {comparisons.length > 1 &&
        comparisons.map((comparison) => (
          <CategoryComparisonRow key={comparison.category} comparison={comparison} />
        ))}
    </Card>
  );
}

export function GuaranteeScreen(): ReactElement {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  const runs = useRecordStore((state) => state.records.run);
  const claim = useRecordStore((state) => state.records.claim.get(SINGLETON_ID));
  const nowMs = useDeviceStore((state) => state.nowMs);
  useSyncOnMount();

  // A claim shows the figures that it was made with, even after the subscription ends.
  const progress = useMemo(
    () => (claim ? null : evaluateGuarantee(entitlement, [...runs.values()], nowMs)),
    [claim, entitlement, runs, nowMs],
  );
  const status = claim?.status ?? progress?.status ?? 'premiumOnly';
  const paces = claim ?? progress?.paces;

  return (
    <Screen
      header={<ScreenHeader title={t('guarantee.title')} />}
      footer={<GuaranteeAction status={status} />}
    >
      <GuaranteeStatusCard status={status}>
        {progress?.status === 'inProgress' && (
          <>
            <RequirementBar
              label={t('guarantee.progress.days')}
              value={progress.dayCount}
              target={GUARANTEE_DAY_COUNT}
            />
            <RequirementBar
              label={t('guarantee.progress.runs')}
              value={progress.runCount}
              target={GUARANTEE_RUN_COUNT}
            />
          </>
        )}
        {claim?.reply && <SupportReply text={claim.reply} />}
      </GuaranteeStatusCard>
      {paces && <ComparisonCard paces={paces} comparisons={progress?.comparisons ?? []} />}
      <Card>
        <AppText role="heading" variant="label">
          {t('guarantee.rules.title')}
        </AppText>
        <GuaranteeRules />
      </Card>
    </Screen>
  );
}
