import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/store/confirmation';

export function confirmDiscard(onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
    onConfirm,
  });
}
