import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { PressAction } from './use-press-handler';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressAction;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="ghost"
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
