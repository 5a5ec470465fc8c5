import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { useToastStore } from '@/store/toast';
import { radii, sizes, spacing } from '@/theme';

const DURATION_MS = 4500;

/** Shows the message passed to `showToast`, above any open sheet and clear of the tab bar and footers. */
export function Toast(): ReactNode {
  const { message, isVisible } = useToastStore();
  if (!isVisible) return null;
  return (
    <Portal key={message}>
      <View pointerEvents="none" style={styles.container}>
        <Snackbar
          visible
          duration={DURATION_MS}
          pointerEvents="none"
          style={styles.toast}
          onDismiss={() => useToastStore.setState({ isVisible: false })}
        >
          {message}
        </Snackbar>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center', marginBottom: 96 },
  toast: { marginHorizontal: spacing.page, borderRadius: radii.medium },
});
