import { i18n } from '@keystand/shared';
import { create } from 'zustand';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action loses something, so its button is red. */
  danger?: boolean;
}

/** What `ConfirmHost` asks. */
export const useQuestion = create<{ question?: Question; resolve?: (confirmed: boolean) => void }>(
  () => ({}),
);

export function answerQuestion(confirmed: boolean) {
  useQuestion.getState().resolve?.(confirmed);
  useQuestion.setState({}, true);
}

/** Asks in a sheet. Closing it any other way than by its confirm button answers no. */
export function confirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) => useQuestion.setState({ question, resolve }));
}

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    danger: true,
  });
