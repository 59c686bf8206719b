import { i18n } from '@keystand/shared';
import { create } from 'zustand';
import { useTranslation } from '@/lib/i18n';
import { Button } from './button';
import { SheetFrame } from './sheet-frame';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action loses something, so its button is red. */
  danger?: boolean;
}

const useAsked = create<{ question?: Question; resolve?: (confirmed: boolean) => void }>(() => ({}));

function answer(confirmed: boolean) {
  useAsked.getState().resolve?.(confirmed);
  useAsked.setState({}, true);
}

/** Asks in a sheet. Closing it any other way than by its confirm button answers no. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ question, resolve }));
}

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    danger: true,
  });

export function ConfirmHost() {
  const { t } = useTranslation();
  const { question } = useAsked();
  if (!question) return null;
  return (
    <SheetFrame
      title={question.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={question.confirmLabel}
            variant={question.danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={question.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answer(false)}
          />
        </>
      }
    >
      {!!question.message && <Text colour="muted">{question.message}</Text>}
    </SheetFrame>
  );
}
