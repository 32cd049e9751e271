import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent briefly after mounting. A control that appears under the finger would
 * otherwise receive the second half of the double tap that opened it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
