import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { showErrorToast } from '@/components/toast';
import { colors } from '@/constants/theme';

const SAMU_URL = 'tel:192';

export function EmergencyCard(): ReactElement {
  const { t } = useTranslation();
  const callSamu = (): Promise<unknown> =>
    Linking.openURL(SAMU_URL).catch(() => showErrorToast(t('chat.emergency.callFailure')));
  return (
    <Card shape="row" accentColor={colors.error} isTinted>
      <Row accessible role="alert" aria-live="assertive">
        <IconDisc icon={Siren} color={colors.error} />
        <AppText variant="heading" color={colors.error} style={styles.title}>
          {t('chat.emergency.title')}
        </AppText>
      </Row>
      <AppText>{t('chat.emergency.message')}</AppText>
      <Button label={t('chat.emergency.call')} icon={Phone} variant="light" onPress={callSamu} />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
