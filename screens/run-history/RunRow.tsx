import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { getRunAppearance } from '@/constants/run-appearance';
import { colors, radii, spacing } from '@/constants/theme';
import { useRunSyncState } from '@/hooks/use-run-sync-state';
import { formatDuration, formatKm, formatPace } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { THUMBNAIL_SIZE } from '@/lib/domain/runs/route-thumbnail';
import { SyncStateChip } from '@/screens/runs/SyncStateChip';
import type { Run } from '@/types/run';

const THUMBNAIL_BOX_SIZE = 52;
const THUMBNAIL_MARGIN = 22;
const THUMBNAIL_SPAN = THUMBNAIL_SIZE + 2 * THUMBNAIL_MARGIN;
const THUMBNAIL_VIEW_BOX = `${-THUMBNAIL_MARGIN} ${-THUMBNAIL_MARGIN} ${THUMBNAIL_SPAN} ${THUMBNAIL_SPAN}`;

function RunThumbnail({ run }: { run: Run }): ReactElement {
  const { color, originIcon: OriginIcon } = getRunAppearance(run);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {run.routeThumbnail === null ? (
        <OriginIcon size={22} color={color} />
      ) : (
        <Svg width={THUMBNAIL_BOX_SIZE} height={THUMBNAIL_BOX_SIZE} viewBox={THUMBNAIL_VIEW_BOX}>
          <Path
            d={run.routeThumbnail}
            fill="none"
            stroke={color}
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

interface RunRowProps {
  run: Run;
  hasRecord: boolean;
}

/** What needs attention comes first: the sync state, then a record, then the plain time. */
function RunStatus({ run, hasRecord }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const syncState = useRunSyncState(run.id);
  if (syncState !== 'synced') return <SyncStateChip syncState={syncState} />;
  if (hasRecord) return <Chip icon={Trophy} label={t('runs.records.chip')} />;
  return (
    <AppText variant="caption" isTabular>
      {formatDuration(run.movingTimeS)}
    </AppText>
  );
}

export const RunRow = memo(function RunRow({ run, hasRecord }: RunRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card shape="row" onPress={() => router.navigate(`/run/${run.id}`)} style={styles.card}>
      <RunThumbnail run={run} />
      <View style={styles.text}>
        <Row isSpread isWrapping gap={spacing.xs} style={styles.titleRow}>
          <AppText variant="bodyStrong">{getRunAppearance(run).name}</AppText>
          <RunStatus run={run} hasRecord={hasRecord} />
        </Row>
        <Row isWrapping gap={spacing.sm} style={styles.figures}>
          <Figure variant="heading" value={formatKm(run.distanceM)} unit={t('common.units.km')} />
          <AppText variant="caption" isTabular style={styles.pace}>
            {formatPace(run.avgPaceSecPerKm)} {t('common.units.pace')}
          </AppText>
          <AppText variant="caption">{formatDate(run.date, 'weekdayDay')}</AppText>
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  thumbnail: {
    width: THUMBNAIL_BOX_SIZE,
    height: THUMBNAIL_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  text: { flex: 1, gap: 2 },
  titleRow: { minHeight: 28, alignContent: 'center' },
  pace: { flexGrow: 1 },
  figures: { alignItems: 'baseline' },
});
