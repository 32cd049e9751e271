import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { colors, sizes } from '@/constants/theme';

import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';
import type { PressAction } from './use-press-handler';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: PressAction;
  color?: string;
  backgroundColor?: string;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.text,
  backgroundColor = colors.control,
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <IconDisc
        icon={icon}
        size={size}
        color={isDisabled ? colors.muted : color}
        backgroundColor={isDisabled ? colors.control : backgroundColor}
      />
    </Touchable>
  );
}
