import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { colors } from '@/constants/theme';
import type { RunSyncState } from '@/types/run';

const APPEARANCES = {
  local: { icon: CloudOff, color: colors.warning },
  synced: { icon: CloudCheck, color: colors.success },
  conflict: { icon: TriangleAlert, color: colors.error },
};

export function SyncStateChip({ syncState }: { syncState: RunSyncState }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`runs.syncStates.${syncState}`)} {...APPEARANCES[syncState]} />;
}
