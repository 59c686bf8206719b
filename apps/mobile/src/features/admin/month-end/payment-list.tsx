import { nameOrDeleted, type Remittance, statementEndpoints } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { reloadStatements } from './queries';

interface PaymentListProps {
  statementId: string;
  payments: Remittance[];
  timezone: string;
}

/** A payment that still stands opens the way to reverse it. */
export function PaymentList({ statementId, payments, timezone }: PaymentListProps) {
  const { t } = useTranslation();
  const { money, date } = useFormat(timezone);
  const [wrong, setWrong] = useState<Remittance>();
  if (payments.length === 0) return null;

  return (
    <Section title={t('statements.payments')}>
      <Card divided>
        {payments.map((payment) => {
          const { id, method, amountMinor, paidAt, note, reverses, enteredByName } = payment;
          const isReversed = payments.some((later) => later.reverses === id);
          return (
            <ListRow
              key={id}
              title={joined([
                !reverses && amountMinor < 0 && t('statements.payBack.done'),
                t(reverses ? 'statements.reverse.reversal' : `statements.method.${method}`),
                isReversed && t('statements.reverse.reversed'),
              ])}
              subtitle={joined([date(paidAt), note, nameOrDeleted(enteredByName, t)])}
              trailing={<Text variant="label">{money(amountMinor)}</Text>}
              onPress={reverses || isReversed ? undefined : () => setWrong(payment)}
            />
          );
        })}
      </Card>
      {wrong && (
        <ReversalSheet statementId={statementId} payment={wrong} onClose={() => setWrong(undefined)} />
      )}
    </Section>
  );
}

interface ReversalSheetProps {
  statementId: string;
  payment: Remittance;
  onClose: () => void;
}

function ReversalSheet({ statementId, payment, onClose }: ReversalSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const form = useZodForm(statementEndpoints.reverse.body, { note: '' });
  const { errors, isDirty, isSubmitting } = form.formState;

  const reverse = form.handleSubmit((body) =>
    api(statementEndpoints.reverse, { params: { id: statementId, paymentId: payment.id }, body })
      .finally(reloadStatements)
      .then(() => toast(t('statements.reverse.done')))
      .then(onClose, (error: unknown) => showRefusal(form, error)),
  );

  return (
    <Sheet
      open
      title={t('statements.reverse.title')}
      onClose={onClose}
      dirty={isDirty}
      error={errors.root?.message}
      footer={
        <Button
          variant="danger"
          label={t('statements.reverse.confirm')}
          busy={isSubmitting}
          onPress={reverse}
        />
      }
    >
      <Notice message={t('statements.reverse.hint', { amount: money(Math.abs(payment.amountMinor)) })} />
      <FormField multiline control={form.control} name="note" label={t('review.note')} />
    </Sheet>
  );
}
