import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, radii, spacing } from '@/constants/theme';
import { formatKm } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import type { Dashboard, WeekVolume } from '@/lib/domain/premium/dashboard';
import { EmptyHint } from '@/screens/premium/EmptyHint';

import { CardHeader } from './CardHeader';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

interface VolumeBarProps {
  volume: WeekVolume;
  maxDistanceM: number;
  label?: string;
  description: string;
}

function VolumeBar({ volume, maxDistanceM, label, description }: VolumeBarProps): ReactElement {
  const { doneM, plannedM, isCurrent } = volume;
  const getHeight = (distanceM: number): number =>
    Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * distanceM) / maxDistanceM);
  return (
    <View accessible role="img" aria-label={description} style={styles.column}>
      {doneM > 0 && (
        <AppText variant="captionStrong" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatKm(doneM, 0)}
        </AppText>
      )}
      <View style={[styles.planned, { height: getHeight(Math.max(doneM, plannedM)) }]}>
        {doneM > 0 && (
          <View style={[styles.done, isCurrent && styles.current, { height: getHeight(doneM) }]} />
        )}
      </View>
      {label !== undefined && (
        <AppText
          variant="micro"
          color={isCurrent ? colors.accent : undefined}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

function CurrentWeekRow({ volume: { doneM, plannedM } }: { volume: WeekVolume }): ReactElement {
  const { t } = useTranslation();
  const unit =
    plannedM > 0
      ? t('dashboard.volume.ofPlanned', { planned: formatKm(plannedM, 1) })
      : t('common.units.km');
  return (
    <Row accessible isSpread isWrapping gap={spacing.xs} style={styles.currentWeek}>
      <AppText variant="caption">{t('dashboard.volume.thisWeek')}</AppText>
      <Figure variant="heading" value={formatKm(doneM, 1)} unit={unit} />
    </Row>
  );
}

export function VolumeCard({ volume }: Pick<Dashboard, 'volume'>): ReactElement {
  const { t } = useTranslation();
  const { isPlanWeeks, weeks } = volume;
  const maxDistanceM = Math.max(...weeks.flatMap(({ doneM, plannedM }) => [doneM, plannedM]));

  const [firstWeek] = weeks;
  const currentWeek = weeks.find(({ isCurrent }) => isCurrent);

  const getTexts = (
    { startDate, doneM, plannedM }: WeekVolume,
    week: number,
  ): Pick<VolumeBarProps, 'label' | 'description'> => {
    const done = formatKm(doneM, 1);
    return isPlanWeeks
      ? {
          label: t('workoutText.volumeChart.week', { week }),
          description: t('dashboard.volume.planWeek', {
            week,
            done,
            planned: formatKm(plannedM, 1),
          }),
        }
      : {
          description: t('dashboard.volume.calendarWeek', {
            date: formatDate(startDate, 'dayFullMonth'),
            done,
          }),
        };
  };

  if (maxDistanceM === 0 || !firstWeek || !currentWeek) {
    return (
      <Card>
        <CardHeader title={t('dashboard.volume.title')} />
        <EmptyHint icon={ChartColumn} message={t('dashboard.volume.empty')} />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title={t('dashboard.volume.title')}>
        <AppText variant="caption">
          {isPlanWeeks
            ? t('dashboard.volume.planLegend')
            : t('dashboard.volume.calendarLegend', {
                date: formatDate(firstWeek.startDate, 'dayMonth'),
              })}
        </AppText>
      </CardHeader>
      <Row gap={spacing.sm} style={styles.bars}>
        {weeks.map((week, weekIndex) => (
          <VolumeBar
            key={week.startDate}
            volume={week}
            maxDistanceM={maxDistanceM}
            {...getTexts(week, weekIndex + 1)}
          />
        ))}
      </Row>
      <CurrentWeekRow volume={currentWeek} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  planned: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    borderRadius: radii.bar,
    backgroundColor: colors.track,
  },
  done: { borderRadius: radii.bar, backgroundColor: colors.accentDark },
  currentWeek: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  current: { backgroundColor: colors.accent },
});
