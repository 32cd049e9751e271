import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/FieldError';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { toCalendarDate, toLocalDateTime } from '@/lib/domain/calendar';
import { formatDate, formatTimeOfDay } from '@/lib/domain/format-date';
import { getServices } from '@/lib/services/services';
import { useDeviceStore } from '@/lib/stores/device-store';

interface StartFieldsProps {
  startedAtMs: number;
  error: string | undefined;
  onChange: (startedAtMs: number) => void;
}

export function StartFields({ startedAtMs, error, onChange }: StartFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = getServices();
  const today = useDeviceStore((state) => state.today);
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const date = toCalendarDate(startedAtMs);
  const time = formatTimeOfDay(startedAtMs);

  const confirmValue = (value: Date): void => {
    const start =
      pickerMode === 'date'
        ? toLocalDateTime(toCalendarDate(value.getTime()), time)
        : toLocalDateTime(date, formatTimeOfDay(value.getTime()));
    onChange(start.getTime());
    setPickerMode(null);
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Calendar}
          title={t('runs.manual.date')}
          value={formatDate(date, 'short')}
          onPress={() => setPickerMode('date')}
        />
        <ListRow
          icon={Clock}
          title={t('runs.manual.time')}
          value={time}
          onPress={() => setPickerMode('time')}
        />
      </ListGroup>
      <FieldError message={error} />
      {pickerMode && (
        <DateTimePicker
          title={t(`runs.manual.${pickerMode}`)}
          mode={pickerMode}
          initialValue={new Date(startedAtMs)}
          maximumDate={pickerMode === 'date' ? toLocalDateTime(today, '23:59') : undefined}
          onConfirm={confirmValue}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
