import { format } from 'date-fns/format';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform, ScrollView, StyleSheet, Text } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { MS_PER_DAY } from '@/lib/domain/calendar';

import { DEFAULT_DEV_SETTINGS, useDevSettings } from '../settings';
import { TEST_LOGIN_CODE, TEST_LOGINS } from '../test-logins';
import { PanelButton, PanelRow, PanelText } from './PanelControls';
import { SWITCH_NAMES, SWITCHES } from './switches';

const CLOCK_STEPS = [
  { label: '−1 day', offsetMs: -MS_PER_DAY },
  { label: '+1 hour', offsetMs: MS_PER_DAY / 24 },
  { label: '+1 day', offsetMs: MS_PER_DAY },
  { label: '+1 week', offsetMs: 7 * MS_PER_DAY },
];

const MODEL_NOTICE = process.env.EXPO_PUBLIC_MODEL_NAME
  ? `Plans and coach replies come from ${process.env.EXPO_PUBLIC_MODEL_NAME}.`
  : 'The model is a fake: plans and coach replies come from fixed rules, not from an AI.';

function formatValue(value: boolean | number | string): string {
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  return typeof value === 'number' ? `${value}×` : value;
}

function ClockRow(): ReactElement {
  const clockOffsetMs = useDevSettings((settings) => settings.clockOffsetMs);
  const [systemNowMs, setSystemNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setSystemNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <PanelRow label={format(systemNowMs + clockOffsetMs, 'EEE d MMM, HH:mm')}>
      <PanelButton
        label="now"
        isSelected={clockOffsetMs === 0}
        onPress={() => useDevSettings.setState({ clockOffsetMs: 0 })}
      />
      {CLOCK_STEPS.map(({ label, offsetMs }) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => useDevSettings.setState({ clockOffsetMs: clockOffsetMs + offsetMs })}
        />
      ))}
    </PanelRow>
  );
}

export function DevPanel(): ReactElement {
  const settings = useDevSettings();
  const switchNames = SWITCH_NAMES.filter(
    (name) => Platform.OS === 'web' || SWITCHES[name].worksOnPhone,
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Dev panel
      </Text>
      <PanelText>{MODEL_NOTICE}</PanelText>
      <PanelRow label={`Logins (${TEST_LOGIN_CODE})`}>
        <PanelText>
          {TEST_LOGINS.map(({ email, description }) => `${email}: ${description}`).join('\n')}
        </PanelText>
      </PanelRow>
      <ClockRow />
      {switchNames.map((name) => (
        <PanelRow key={name} label={SWITCHES[name].label}>
          {SWITCHES[name].values.map((value) => (
            <PanelButton
              key={String(value)}
              label={formatValue(value)}
              isSelected={settings[name] === value}
              onPress={() => useDevSettings.setState({ [name]: value })}
            />
          ))}
        </PanelRow>
      ))}
      <PanelRow label="All switches">
        <PanelButton label="reset" onPress={() => useDevSettings.setState(DEFAULT_DEV_SETTINGS)} />
      </PanelRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: spacing.screen },
  title: { color: colors.text, fontSize: 22, fontWeight: '700' },
});
