import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { colors } from '@/constants/theme';

import type { DateTimePickerProps } from './date-time-picker';

// The library's component reopens the dialog, and resets its selection, on every render.
function AndroidDialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const handleConfirm = useEffectEvent((value: Date) => props.onConfirm(value));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.initialValue,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      is24Hour: true,
      onValueChange: (_event, value) => handleConfirm(value),
      onDismiss: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosSheetPicker(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(props.initialValue);
  return (
    <BottomSheet isVisible title={props.title} onClose={props.onCancel}>
      <NativePicker
        mode={props.mode}
        value={value}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale="pt-BR"
        themeVariant="dark"
        accentColor={colors.accent}
        style={styles.picker}
        onValueChange={(_event, changedValue) => {
          setValue(changedValue);
        }}
      />
      <Button
        label={t('common.confirm')}
        onPress={() => {
          props.onConfirm(value);
        }}
      />
    </BottomSheet>
  );
}

export const SystemDateTimePicker = Platform.OS === 'ios' ? IosSheetPicker : AndroidDialogPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
