import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { colors } from '@/constants/theme';
import type { LocationAccess } from '@/lib/services/location';
import { getServices } from '@/lib/services/services';

const ICONS = {
  undetermined: MapPin,
  denied: MapPinOff,
  approximate: LocateFixed,
  servicesOff: MapPinOff,
};

interface LocationExplainerProps {
  access: Exclude<LocationAccess, 'granted'>;
  workoutId: string | undefined;
  onAccessChange: () => Promise<unknown>;
  onUseTreadmill: () => void;
}

/** Comes before the system prompt, and replaces the run while precise location is unavailable. */
export function LocationExplainer({
  access,
  workoutId,
  onAccessChange,
  onUseTreadmill,
}: LocationExplainerProps): ReactElement {
  const { t } = useTranslation();
  const canPrompt = access === 'undetermined';

  const obtainAccess = async (): Promise<void> => {
    const { location } = getServices();
    if (canPrompt) await location.requestAccess();
    else await location.openSettings(access === 'servicesOff' ? 'device' : 'app');
    await onAccessChange();
  };

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <Button
            label={t(canPrompt ? 'liveRun.access.allow' : 'common.openSettings')}
            onPress={obtainAccess}
          />
          <Button
            variant="secondary"
            label={t('liveRun.access.logManually')}
            onPress={() => router.replace({ pathname: '/run/manual', params: { workoutId } })}
          />
          <Button
            variant="ghost"
            label={t('liveRun.access.useTreadmill')}
            onPress={onUseTreadmill}
          />
        </>
      }
    >
      <StateView
        key={access}
        icon={ICONS[access]}
        color={canPrompt ? colors.accent : colors.warning}
        title={t(`liveRun.access.${access}.title`)}
        message={t(`liveRun.access.${access}.message`)}
      />
    </Screen>
  );
}
