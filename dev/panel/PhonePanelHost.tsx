import { registerDevMenuItems } from 'expo-dev-client';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { DevPanel } from './DevPanel';
import { PanelButton } from './PanelControls';

/** Wraps the app on a phone, and opens the dev panel from an item in the Expo dev menu. */
export function PhonePanelHost({ children }: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    void registerDevMenuItems([
      { name: 'Dev panel', shouldCollapse: true, callback: () => setIsOpen(true) },
    ]);
  }, []);
  return (
    <>
      {children}
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.panel}>
            <DevPanel />
            <View style={styles.footer}>
              <PanelButton label="Close" isSelected onPress={() => setIsOpen(false)} />
            </View>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.card },
  footer: { alignItems: 'center', padding: spacing.screen },
});
