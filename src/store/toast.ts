import { create } from 'zustand';

export type Toast = {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
};

type ToastState = {
  toast: Toast | null;
  /** True while a full-screen modal draws the toast instead of the root layout. */
  isModalHostMounted: boolean;
};

export const useToastStore = create<ToastState>(() => ({ toast: null, isModalHostMounted: false }));

/** Replaces the current toast. An open sheet covers toasts, so a sheet shows its errors inline. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
