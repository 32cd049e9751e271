import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/theme';
import { canReadHealth, canWriteHealth } from '@/lib/domain/health/health-access';
import { getServices } from '@/lib/services/services';
import type { HealthAccess } from '@/types/health';

function PermissionMark({ isAllowed }: { isAllowed: boolean }): ReactElement {
  const { t } = useTranslation();
  const Icon = isAllowed ? CircleCheck : CircleX;
  return (
    <View accessible role="img" aria-label={t(isAllowed ? 'health.allowed' : 'health.blocked')}>
      <Icon size={22} color={isAllowed ? colors.success : colors.warning} />
    </View>
  );
}

export function HealthPermissions({ access }: { access: HealthAccess }): ReactElement {
  const { t } = useTranslation();
  const canRead = canReadHealth(access);
  const isReadAccessHidden = canRead && getServices().health.provider === 'healthKit';
  return (
    <>
      <ListGroup title={t('health.permissions')}>
        <ListRow
          icon={Upload}
          title={t('health.write.title')}
          description={t('health.write.description')}
          trailing={<PermissionMark isAllowed={canWriteHealth(access)} />}
        />
        <ListRow
          icon={Download}
          title={t('health.read.title')}
          description={t('health.read.description')}
          trailing={!isReadAccessHidden && <PermissionMark isAllowed={canRead} />}
        />
      </ListGroup>
      {isReadAccessHidden && <AppText variant="caption">{t('health.healthKitReadNote')}</AppText>}
    </>
  );
}
