import { t } from '@/constants/i18n';
import { capitalizeFirst } from '@/lib/domain/format';
import { formatDate, formatTimeOfDay } from '@/lib/domain/format-date';
import type { Run } from '@/types/run';

/** `Domingo, 10 de jan., às 21:30` */
export function describeRunStart(run: Run): string {
  return t('runs.detail.startedAt', {
    date: capitalizeFirst(formatDate(run.date, 'medium')),
    time: formatTimeOfDay(Date.parse(run.startedAt)),
  });
}
