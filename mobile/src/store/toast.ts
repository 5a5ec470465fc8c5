import { create } from 'zustand';

import { describeError } from '@/i18n/describe-error';

export const useToastStore = create<{ message: string; isVisible: boolean }>(() => ({ message: '', isVisible: false }));

export function showToast(message: string): void {
  useToastStore.setState({ message, isVisible: true });
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error));
}
