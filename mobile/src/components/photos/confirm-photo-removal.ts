import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/store/confirmation';

export function confirmPhotoRemoval(onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t('photos.removeTitle'),
    message: i18n.t('common.cannotUndo'),
    confirmLabel: i18n.t('photos.remove'),
    isDestructive: true,
    onConfirm,
  });
}
