import { i18n } from '@/i18n/i18n';
import { requestConfirmation } from '@/store/confirmation';

export function confirmVoid(onConfirm: () => void): void {
  requestConfirmation({
    title: i18n.t('pickups.void.title'),
    message: i18n.t('pickups.void.message'),
    confirmLabel: i18n.t('pickups.void.confirm'),
    cancelLabel: i18n.t('common.back'),
    isDestructive: true,
    onConfirm,
  });
}
