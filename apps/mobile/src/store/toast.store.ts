import { create } from 'zustand';

export interface ToastMessage {
  tone: 'success' | 'danger' | 'info';
  text: string;
}

export const useToastStore = create<{ message: ToastMessage | null }>(() => ({ message: null }));

const show =
  (tone: ToastMessage['tone']) =>
  (text: string): void =>
    useToastStore.setState({ message: { tone, text } });

/** Shows a short, already translated message at the top of the screen. */
export const toast = { success: show('success'), error: show('danger'), info: show('info') };

export function dismissToast(): void {
  useToastStore.setState({ message: null });
}

/** A failure is old news once the user tries again. */
export function dismissFailure(): void {
  if (useToastStore.getState().message?.tone === 'danger') dismissToast();
}
