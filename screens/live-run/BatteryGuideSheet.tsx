import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getServices } from '@/lib/services/services';

const PHONE_BRANDS = ['anyPhone', 'samsung', 'xiaomi'] as const;

interface BatteryGuideSheetProps {
  isVisible: boolean;
  onProceed: () => Promise<void>;
  onClose: () => void;
}

/** Several Android makers stop background work, and only the runner can exempt the app. */
export function BatteryGuideSheet({
  onProceed,
  ...sheetProps
}: BatteryGuideSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('liveRun.battery.title')}
      message={t('liveRun.battery.message')}
      {...sheetProps}
    >
      <ListGroup>
        {PHONE_BRANDS.map((brand) => (
          <ListRow
            key={brand}
            icon={brand === 'anyPhone' ? BatteryCharging : Smartphone}
            title={t(`liveRun.battery.${brand}.title`)}
            description={t(`liveRun.battery.${brand}.steps`)}
          />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        label={t('common.openSettings')}
        onPress={() => getServices().location.openSettings('app')}
      />
      <Button label={t('liveRun.battery.proceed')} onPress={onProceed} />
    </BottomSheet>
  );
}
