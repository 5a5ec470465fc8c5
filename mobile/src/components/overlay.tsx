import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { registerOverlay } from '@/store/overlay';
import { colors } from '@/theme';

interface OverlayProps {
  label: string;
  role: 'dialog' | 'alertdialog';
  justifyContent: 'flex-end' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/**
 * The backdrop of a sheet or dialog. It is a portal and not a native modal, as iOS cannot present a share sheet or
 * a second modal while one is being dismissed.
 */
export function Overlay({ label, role, justifyContent, onClose, children }: OverlayProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, []);

  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        role={role}
        aria-label={label}
        aria-modal
        entering={FadeIn.duration(140)}
        style={styles.backdrop}
        onAccessibilityEscape={onClose}
      >
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { justifyContent }]}>
          <Pressable role="button" aria-label={t('common.close')} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, alignItems: 'center' },
});
