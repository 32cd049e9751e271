import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { TextField } from '@/components/TextField';
import type { EntryError } from '@/lib/domain/runs/run-entry';

interface DistanceFieldProps {
  text: string;
  error: EntryError | undefined;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  onChangeText: (text: string) => void;
}

export function DistanceField({ text, error, ...fieldProps }: DistanceFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.metrics.distance')}
      unit={t('common.units.km')}
      placeholder={t('runs.distancePlaceholder')}
      keyboardType="decimal-pad"
      returnKeyType="done"
      maxLength={12}
      value={text}
      error={error && t(`runs.entryErrors.${error}`)}
      {...fieldProps}
    />
  );
}
