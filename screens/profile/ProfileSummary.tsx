import Crown from 'lucide-react-native/icons/crown';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { StatRow } from '@/components/Stat';
import { applyOpacity, colors, radii, shadows, spacing } from '@/constants/theme';
import { useIsPremium } from '@/hooks/use-records';
import { toCalendarDate } from '@/lib/domain/calendar';
import { formatKm, formatNumber } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { sumBy } from '@/lib/domain/math';
import { useRecordStore } from '@/lib/stores/record-store';
import { SINGLETON_ID } from '@/types/records';

const AVATAR_SIZE = 76;

function LifetimeTotals(): ReactElement {
  const { t } = useTranslation();
  const runsById = useRecordStore((state) => state.records.run);
  const { distanceM, movingTimeS } = useMemo(() => {
    const runs = [...runsById.values()];
    return {
      distanceM: sumBy(runs, (run) => run.distanceM),
      movingTimeS: sumBy(runs, (run) => run.movingTimeS),
    };
  }, [runsById]);
  const time =
    movingTimeS < 3600
      ? { value: formatNumber(movingTimeS / 60), unit: t('common.units.min') }
      : { value: formatNumber(movingTimeS / 3600), unit: t('common.units.h') };
  return (
    <StatRow
      stats={[
        {
          label: t('profile.totals.distance'),
          value: formatKm(distanceM, 0),
          unit: t('common.units.km'),
        },
        { label: t('profile.totals.runs'), value: formatNumber(runsById.size) },
        { label: t('profile.totals.time'), ...time },
      ]}
    />
  );
}

export function ProfileSummary(): ReactElement {
  const { t } = useTranslation();
  const user = useRecordStore((state) => state.records.user.get(SINGLETON_ID));
  const isPremium = useIsPremium();
  const [initial = ''] = user?.displayName ?? '';
  return (
    <Card accentColor={colors.accent} isTinted style={styles.card}>
      <Row gap={spacing.lg}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="largeTitle" color={colors.accent}>
            {initial.toUpperCase()}
          </AppText>
        </View>
        <View style={styles.identity}>
          <AppText variant="subtitle" numberOfLines={2}>
            {user?.displayName}
          </AppText>
          {user && (
            <AppText variant="caption">
              {t('profile.memberSince', {
                date: formatDate(toCalendarDate(Date.parse(user.createdAt)), 'monthYear'),
              })}
            </AppText>
          )}
          {isPremium && (
            <Row style={styles.badge}>
              <Chip icon={Crown} label={t('common.premium')} />
            </Row>
          )}
        </View>
      </Row>
      <LifetimeTotals />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.screen },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.08),
    boxShadow: shadows.accentGlow,
  },
  identity: { flex: 1 },
  badge: { marginTop: spacing.sm },
});
