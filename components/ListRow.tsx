import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { showFailureToast } from './toast';
import { Touchable } from './Touchable';
import type { PressAction } from './use-press-handler';

interface ListRowProps {
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  description?: string;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: PressAction;
}

export function ListRow({
  icon,
  iconColor,
  title,
  description,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconDisc icon={icon} color={iconColor} size={36} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      {value !== undefined && (
        <AppText color={colors.textSecondary} align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textSecondary} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'icon' | 'iconColor' | 'title' | 'description'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => Promise<unknown>;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          color={colors.accent}
          onValueChange={(isTurnedOn) => {
            onChange(isTurnedOn).catch(showFailureToast);
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
