import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Row } from './Row';

/** The margins of a header, for a screen that composes its own. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row isSpread style={styles.bar}>
      {children}
    </Row>
  );
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress} />;
}

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <BackButton onPress={onBack} />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </HeaderBar>
  );
}

export function TabHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <HeaderBar>
      <AppText role="heading" variant="largeTitle" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
