import Calendar from 'lucide-react-native/icons/calendar';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { colors, spacing } from '@/constants/theme';
import { addDays, toCalendarDate, toLocalDateTime } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import { PLAN_SPAN_DAYS } from '@/lib/domain/plan/schedule';
import { getRaceDateRange } from '@/lib/domain/profile-rules';
import { getServices } from '@/lib/services/services';
import { useDeviceStore } from '@/lib/stores/device-store';
import type { CalendarDate } from '@/types/primitives';

interface RaceDateFieldProps {
  raceDate: CalendarDate | null;
  onChange: (raceDate: CalendarDate | null) => void;
}

export function RaceDateField({ raceDate, onChange }: RaceDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = getServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const range = getRaceDateRange(useDeviceStore((state) => state.today));
  const upcomingRaceDate = raceDate !== null && raceDate >= range.min ? raceDate : null;
  return (
    <>
      <Row gap={spacing.sm}>
        <Card shape="row" style={styles.flexible} onPress={() => setIsPickerOpen(true)}>
          <Row>
            <Calendar size={20} color={colors.accent} />
            <AppText style={styles.flexible}>
              {t('quiz.goal.raceDate')}{' '}
              {raceDate === null && <AppText variant="caption">{t('common.optional')}</AppText>}
            </AppText>
            {raceDate === null ? (
              <ChevronRight size={18} color={colors.textSecondary} />
            ) : (
              <AppText variant="bodyStrong">{formatDate(raceDate, 'dayMonth')}</AppText>
            )}
          </Row>
        </Card>
        {raceDate !== null && (
          <IconButton
            icon={X}
            label={t('quiz.goal.clearRaceDate')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {upcomingRaceDate !== null && (
        <AppText variant="caption">
          {t('quiz.goal.raceDateHint', {
            date: formatDate(addDays(upcomingRaceDate, -PLAN_SPAN_DAYS), 'dayFullMonth'),
          })}
        </AppText>
      )}
      {isPickerOpen && (
        <DateTimePicker
          title={t('quiz.goal.raceDate')}
          mode="date"
          initialValue={toLocalDateTime(upcomingRaceDate ?? range.min)}
          minimumDate={toLocalDateTime(range.min, '00:00')}
          maximumDate={toLocalDateTime(range.max, '23:59')}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            onChange(toCalendarDate(value.getTime()));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
