import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { t } from '@/constants/i18n';
import { toCalendarDate, toLocalDateTime } from '@/lib/domain/calendar';
import { clampValue } from '@/lib/domain/math';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

const INPUT_FORMATS = {
  date: { pattern: 'yyyy-MM-dd', label: 'AAAA-MM-DD' },
  time: { pattern: 'HH:mm', label: 'HH:MM' },
};

/** Replaces the date or the time of `initialValue`. The result is NaN for malformed `text`. */
function parseTimestampMs(text: string, { mode, initialValue }: DateTimePickerProps): number {
  const date = mode === 'date' ? text : toCalendarDate(initialValue.getTime());
  const time = mode === 'time' ? text : format(initialValue, INPUT_FORMATS.time.pattern);
  return toLocalDateTime(date, time).getTime();
}

/** A text field in place of the system picker, which renders nothing in a browser. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { pattern, label } = INPUT_FORMATS[props.mode];
  const [text, setText] = useState(format(props.initialValue, pattern));
  const timestampMs = clampValue(
    parseTimestampMs(text.trim(), props),
    props.minimumDate?.getTime() ?? -Infinity,
    props.maximumDate?.getTime() ?? Infinity,
  );
  return (
    <BottomSheet isVisible title={props.title} onClose={props.onCancel}>
      <TextField label={label} value={text} onChangeText={setText} />
      <Button
        label={t('common.confirm')}
        isDisabled={Number.isNaN(timestampMs)}
        onPress={() => {
          props.onConfirm(new Date(timestampMs));
        }}
      />
    </BottomSheet>
  );
}
