import Play from 'lucide-react-native/icons/play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { StatRow } from '@/components/Stat';
import { StateView } from '@/components/StateView';
import { colors } from '@/constants/theme';
import type { RunState } from '@/lib/domain/tracking/run-state';
import { getServices } from '@/lib/services/services';
import { finishRun, sendRunCommand } from '@/lib/stores/tracking-actions';

import { getTotalStats } from './total-stats';
import { useLocationAccess } from './use-location-readiness';

/** Offers to resume or finish a run after the app was killed. */
export function InterruptedRun({ state }: { state: RunState }): ReactElement {
  const { t } = useTranslation();
  const { access, refreshAccess } = useLocationAccess();
  const { isTreadmill } = state.setup;
  const { distance, time, averagePace } = getTotalStats(state.totals);
  // A one-time grant ends with the process, and revoking the permission kills it.
  const isAccessLost =
    !isTreadmill && access !== null && access !== 'granted' && access !== 'undetermined';

  const resumeRun = async (): Promise<void> => {
    const { location } = getServices();
    if (isAccessLost) await location.openSettings(access === 'servicesOff' ? 'device' : 'app');
    else if (isTreadmill || (await location.requestAccess()) === 'granted')
      await sendRunCommand('resume');
    await refreshAccess();
  };

  return (
    <Screen
      footer={
        <>
          <Button
            label={t(isAccessLost ? 'common.openSettings' : 'liveRun.recovery.resume')}
            icon={isAccessLost ? undefined : Play}
            isIconFilled
            onPress={resumeRun}
          />
          <Button variant="secondary" label={t('liveRun.finish.confirm')} onPress={finishRun} />
        </>
      }
    >
      <StateView
        icon={ShieldCheck}
        color={colors.success}
        title={t('liveRun.recovery.title')}
        message={t(isAccessLost ? 'liveRun.recovery.accessLost' : 'liveRun.recovery.message')}
      >
        <Card>
          <StatRow stats={isTreadmill ? [time] : [distance, time, averagePace]} />
        </Card>
      </StateView>
    </Screen>
  );
}
