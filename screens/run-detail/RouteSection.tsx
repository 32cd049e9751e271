import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Spinner } from '@/components/Spinner';
import { spacing } from '@/constants/theme';
import type { RouteState } from '@/hooks/use-run-route';
import { RouteFrame, RouteNotice } from '@/screens/route/RouteFrame';
import { RunRoute } from '@/screens/route/RunRoute';

const ROUTE_HEIGHT = 204;

interface RouteSectionProps {
  routeState: RouteState;
  onRetry: () => void;
}

export function RouteSection({ routeState, onRetry }: RouteSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (routeState.status === 'loaded') {
    return <RunRoute route={routeState.route} style={styles.route} />;
  }
  const { status } = routeState;
  if (status === 'none') return null;
  return (
    <RouteFrame style={styles.notice}>
      {status === 'loading' ? (
        <Spinner />
      ) : (
        <RouteNotice
          icon={status === 'offline' ? WifiOff : MapPinOff}
          message={t(`runs.route.${status}`)}
        >
          {status !== 'missing' && (
            <Button label={t('common.retry')} variant="secondary" isCompact onPress={onRetry} />
          )}
        </RouteNotice>
      )}
    </RouteFrame>
  );
}

const styles = StyleSheet.create({
  route: { height: ROUTE_HEIGHT },
  notice: { minHeight: ROUTE_HEIGHT, paddingVertical: spacing.lg },
});
