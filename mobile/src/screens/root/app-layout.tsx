import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { ConfirmationDialog } from '@/components/confirmation-dialog';
import { Toast } from '@/components/toast';
import { useDeviceServices } from '@/device/environment';
import { useAppStartup } from '@/hooks/use-app-startup';
import { useHasOpenOverlay } from '@/store/overlay';
import { usePaperTheme } from '@/theme/paper-theme';

import { RootNavigator } from './root-navigator';

export function AppLayout(): ReactNode {
  const { InsetsProvider } = useDeviceServices();
  const isReady = useAppStartup();
  const paperTheme = usePaperTheme();
  const hasOpenOverlay = useHasOpenOverlay();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <InsetsProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.screens}>
              <RootNavigator />
            </View>
            <ConfirmationDialog />
            <Toast />
          </PaperProvider>
        </KeyboardProvider>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
