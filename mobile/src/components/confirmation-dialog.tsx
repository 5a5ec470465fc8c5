import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useConfirmationStore } from '@/store/confirmation';
import { colors, radii, shadows, spacing } from '@/theme';

import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

/** Shows the question passed to `requestConfirmation`. */
export function ConfirmationDialog(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = confirmation;

  function closeDialog(callback?: () => void): void {
    useConfirmationStore.setState({ confirmation: null });
    callback?.();
  }

  return (
    <Overlay role="alertdialog" label={title} justifyContent="center" onClose={() => closeDialog()}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text role="heading" variant="header">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => closeDialog(onConfirm)}
        />
        <Button variant="link" label={cancelLabel ?? t('common.cancel')} onPress={() => closeDialog(onCancel)} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '85%',
    flexGrow: 0,
    borderRadius: radii.extraLarge,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.small, padding: 24, paddingBottom: spacing.gap },
  message: { marginBottom: spacing.gap },
});
