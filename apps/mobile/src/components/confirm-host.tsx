import { answerQuestion, useQuestion } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { Button } from './button';
import { SheetFrame } from './sheet-frame';
import { TapShield } from './tap-shield';
import { Text } from './text';

export function ConfirmHost() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  if (!question) return null;
  return (
    <SheetFrame
      title={question.title}
      onClose={() => answerQuestion(false)}
      footer={
        <>
          <Button
            label={question.confirmLabel}
            variant={question.danger ? 'danger' : 'primary'}
            onPress={() => answerQuestion(true)}
          />
          <Button
            label={question.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answerQuestion(false)}
          />
          <TapShield />
        </>
      }
    >
      {!!question.message && <Text colour="muted">{question.message}</Text>}
    </SheetFrame>
  );
}
