import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';

export function GuaranteeRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {t('guarantee.rules.items', { returnObjects: true }).map((rule, index) => (
        <Row key={rule} accessible style={styles.rule}>
          <AppText variant="bodyStrong" color={colors.accent} isTabular>
            {index + 1}
          </AppText>
          <AppText color={colors.textSecondary} style={styles.text}>
            {rule}
          </AppText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ rule: { alignItems: 'baseline' }, text: { flex: 1 } });
