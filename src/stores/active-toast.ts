import * as Haptics from 'expo-haptics';
import { create } from 'zustand';

import { translateError } from '@/lib/api-error';
import { i18n } from '@/lib/i18n';

export interface Toast {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useActiveToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function presentToast(toast: Toast): void {
  useActiveToast.setState({ toast });
  const { Error: errorFeedback, Success: successFeedback } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(toast.tone === 'error' ? errorFeedback : successFeedback);
}

export function presentErrorToast(error: Error): void {
  presentToast({ message: translateError(i18n.t, error), tone: 'error' });
}

export function dismissToast(): void {
  useActiveToast.setState({ toast: null });
}
