import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/constants/i18n';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDuration, formatKm } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import {
  PERSONAL_RECORD_KINDS,
  type PersonalRecord,
  type PersonalRecordKind,
} from '@/lib/domain/runs/personal-records';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';
import { Figure } from './Stat';
import { Touchable } from './Touchable';

export function formatRecordValue({ kind, value }: PersonalRecord): {
  value: string;
  unit?: string;
} {
  return kind === 'longest'
    ? { value: formatKm(value), unit: t('common.units.km') }
    : { value: formatDuration(value) };
}

interface RecordTileProps {
  kind: PersonalRecordKind;
  record: PersonalRecord | undefined;
  onOpenRun: (runId: string) => void;
}

function RecordTile({ kind, record, onOpenRun }: RecordTileProps): ReactElement {
  const label = t(`runs.records.kinds.${kind}`);
  if (!record) {
    return (
      <View accessible style={[styles.tile, styles.emptyTile]}>
        <AppText variant="label">{label}</AppText>
        <Figure value="–" color={colors.textTertiary} />
        <AppText variant="micro">{t('runs.records.notSet')}</AppText>
      </View>
    );
  }
  return (
    <Touchable onPress={() => onOpenRun(record.run.id)} style={styles.tile}>
      <AppText variant="label" color={colors.accent}>
        {label}
      </AppText>
      <Figure {...formatRecordValue(record)} />
      <AppText variant="micro">
        {formatDate(record.run.date, 'dayMonth')} {record.run.date.slice(0, 4)}
      </AppText>
    </Touchable>
  );
}

interface PersonalRecordsProps {
  records: readonly PersonalRecord[];
  onOpenRun: (runId: string) => void;
}

export function PersonalRecordsGrid({ records, onOpenRun }: PersonalRecordsProps): ReactElement {
  return (
    <View style={styles.grid}>
      {PERSONAL_RECORD_KINDS.map((kind) => (
        <RecordTile
          key={kind}
          kind={kind}
          record={records.find((record) => record.kind === kind)}
          onOpenRun={onOpenRun}
        />
      ))}
    </View>
  );
}

export function PersonalRecordsCard(props: PersonalRecordsProps): ReactElement {
  return (
    <Card>
      <Row isSpread>
        <AppText role="heading" variant="label">
          {t('runs.records.title')}
        </AppText>
        <Trophy size={16} color={colors.accent} />
      </Row>
      <PersonalRecordsGrid {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  emptyTile: { borderStyle: 'dashed', backgroundColor: colors.transparent },
});
