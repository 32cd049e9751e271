import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { showSuccessToast } from '@/components/toast';
import { useRecordStore } from '@/lib/stores/record-store';
import { deleteRuns } from '@/lib/stores/run-actions';
import type { Run } from '@/types/run';

import { RunDetail } from './run-detail/RunDetail';

export function RunDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedRun = useRecordStore((state) => state.records.run.get(id));
  // A run that was just deleted stays on screen while the screen closes.
  const [deletedRun, setDeletedRun] = useState<Run>();
  const run = storedRun ?? deletedRun;

  if (!run) {
    return (
      <Screen header={<ScreenHeader />}>
        <StateView
          icon={SearchX}
          title={t('runs.detail.notFoundTitle')}
          message={t('runs.detail.notFoundMessage')}
        >
          <Button
            label={t('runs.detail.notFoundAction')}
            onPress={() => router.dismissTo('/runs')}
          />
        </StateView>
      </Screen>
    );
  }

  const deleteRun = async (): Promise<void> => {
    setDeletedRun(run);
    await deleteRuns([run.id]);
    showSuccessToast(t('runs.detail.deleted'));
    navigateBack();
  };
  // Resolving a conflict can replace the run's route, which the new key reloads.
  return <RunDetail key={`${run.id} ${run.routeThumbnail ?? ''}`} run={run} onDelete={deleteRun} />;
}
