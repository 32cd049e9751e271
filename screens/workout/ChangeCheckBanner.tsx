import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { colors } from '@/constants/theme';
import { describeChangeCheck } from '@/constants/workout-change-text';
import type { ChangeCheck } from '@/lib/domain/plan-changes/workout-change';

/** Renders nothing for an allowed change. */
export function ChangeCheckBanner({ check }: { check: ChangeCheck }): ReactElement | null {
  const message = describeChangeCheck(check);
  if (message === null) return null;
  return check.verdict === 'warning' ? (
    <Banner icon={TriangleAlert} message={message} />
  ) : (
    <Banner icon={Info} color={colors.textSecondary} message={message} />
  );
}
