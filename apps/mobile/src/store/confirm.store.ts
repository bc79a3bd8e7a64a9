import { t } from 'i18next';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useConfirmStore = create<{
  pending: (Question & { answer: (confirmed: boolean) => void }) | null;
}>(() => ({ pending: null }));

/** Asks in a dialog. A newer question dismisses one that is still open. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmStore.getState().pending?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useConfirmStore.setState({ pending: null });
      resolve(confirmed);
    };
    useConfirmStore.setState({ pending: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  });
}
