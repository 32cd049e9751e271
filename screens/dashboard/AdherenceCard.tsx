import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, radii, spacing } from '@/constants/theme';
import { formatNumber } from '@/lib/domain/format';
import { sumBy } from '@/lib/domain/math';
import type { Dashboard } from '@/lib/domain/premium/dashboard';
import { EmptyHint } from '@/screens/premium/EmptyHint';

import { CardHeader } from './CardHeader';

export function AdherenceCard({ adherence }: Pick<Dashboard, 'adherence'>): ReactElement {
  const { t } = useTranslation();
  const { doneCount, skippedCount, missedCount } = adherence;
  const shares = [
    { label: t('dashboard.adherence.done'), count: doneCount, color: colors.success },
    { label: t('dashboard.adherence.skipped'), count: skippedCount, color: colors.muted },
    { label: t('dashboard.adherence.missed'), count: missedCount, color: colors.error },
  ].filter(({ count }) => count > 0);
  const dueCount = sumBy(shares, ({ count }) => count);

  if (dueCount === 0) {
    return (
      <Card>
        <CardHeader title={t('dashboard.adherence.title')} />
        <EmptyHint icon={CalendarCheck} message={t('dashboard.adherence.empty')} />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title={t('dashboard.adherence.title')}>
        <Figure value={`${formatNumber((100 * doneCount) / dueCount)}%`} />
      </CardHeader>
      <Row gap={3}>
        {shares.map(({ label, count, color }) => (
          <View key={label} style={[styles.share, { flex: count, backgroundColor: color }]} />
        ))}
      </Row>
      <Row isWrapping gap={spacing.lg} style={styles.legend}>
        {shares.map(({ label, count, color }) => (
          <Row key={label} accessible role="group" aria-label={`${label}: ${count}`} gap={6}>
            <View style={[styles.share, styles.dot, { backgroundColor: color }]} />
            <AppText variant="caption">{label}</AppText>
            <AppText variant="captionStrong" isTabular>
              {count}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { height: 8, borderRadius: radii.pill },
  dot: { width: 8 },
  legend: { rowGap: spacing.xs },
});
