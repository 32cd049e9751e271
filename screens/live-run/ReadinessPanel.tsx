import Satellite from 'lucide-react-native/icons/satellite';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { StateView } from '@/components/StateView';
import { colors } from '@/constants/theme';
import type { GpsSignal } from '@/lib/domain/tracking/live-metrics';

import { useCompactLayout } from './use-compact-layout';

const APPEARANCE = {
  ready: { icon: Satellite, color: colors.success },
  searching: { icon: Satellite, color: colors.warning },
  treadmill: { icon: Timer, color: colors.textSecondary },
};

/** Says whether the run can start well. A null `signal` means a treadmill run. */
export function ReadinessPanel({ signal }: { signal: GpsSignal | null }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const gpsStatus = signal === 'strong' || signal === 'fair' ? 'ready' : 'searching';
  const status = signal === null ? 'treadmill' : gpsStatus;
  const message = t(`liveRun.setup.${status}.message`);
  return isCompact ? (
    <Banner {...APPEARANCE[status]} message={message} />
  ) : (
    <View aria-live="polite" style={styles.panel}>
      <StateView
        {...APPEARANCE[status]}
        title={t(`liveRun.setup.${status}.title`)}
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1 } });
