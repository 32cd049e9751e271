import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { formatRecordValue } from '@/components/PersonalRecordsCard';
import { Row } from '@/components/Row';
import { Stat } from '@/components/Stat';
import { colors, spacing } from '@/constants/theme';
import { getRecordsHeldBy } from '@/lib/domain/runs/personal-records';
import { useRecordStore } from '@/lib/stores/record-store';
import type { Run } from '@/types/run';

/** The personal records that `run` holds, or nothing when it holds none. */
export function RunRecordsCard({ run, isNew }: { run: Run; isNew: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const runs = useRecordStore((state) => state.records.run);
  const records = useMemo(() => getRecordsHeldBy(run, runs.values()), [run, runs]);
  if (records.length === 0) return null;
  return (
    <Card shape="row" accentColor={colors.accent} isTinted>
      <Row gap={spacing.sm}>
        <Trophy size={16} color={colors.accent} />
        <AppText role="heading" variant="label" color={colors.accent}>
          {t(isNew ? 'runs.records.newTitle' : 'runs.records.heldTitle', { count: records.length })}
        </AppText>
      </Row>
      <View style={styles.grid}>
        {records.map((record) => (
          <View key={record.kind} style={styles.cell}>
            <Stat
              variant="heading"
              label={t(`runs.records.kinds.${record.kind}`)}
              {...formatRecordValue(record)}
            />
          </View>
        ))}
      </View>
      {run.source !== 'gps' && records.some(({ kind }) => kind !== 'longest') && (
        <AppText variant="caption">{t('runs.records.fromAveragePace')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { minWidth: '33%' },
});
