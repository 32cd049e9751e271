import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Opens when it is mounted. Unmount it in `onConfirm` and `onCancel`. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
