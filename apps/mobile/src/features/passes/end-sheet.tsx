import {
  type Approval,
  dayInZone,
  decimalAmount,
  earliest,
  latest,
  MINUTE_MS,
  paidForPass,
  type PassDetail,
  passEndingInput,
  passEndpoints,
  paymentMethods,
  problem,
  shiftDay,
  typedAmount,
  unusedPassMinor,
} from '@keystand/shared';
import { useState } from 'react';
import { z } from 'zod';
import { DateField } from '@/components/date-field';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ToggleRow } from '@/components/toggle-row';
import { useFieldProps } from '@/features/admin/records/use-field-props';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { api, newId, useNow } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { receivePass } from './queries';
import { lastDayOf } from './standing';

const endingForm = ({ lastDay }: PassDetail, currency: string) =>
  z.object({
    lastDay: z.string().refine((day) => day < lastDay, problem('passes.invalid.notEarlier')),
    refundMinor: typedAmount(currency),
    method: passEndingInput.shape.method,
    note: passEndingInput.shape.note,
  });

export function EndSheet({ pass: current, onClose }: { pass: PassDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, currency, timeZone } = useFormat();
  const today = dayInZone(useNow(MINUTE_MS), timeZone);
  // After a lost reply the pass has changed already, and sending the same again must still be possible.
  const [{ pass, requestId }] = useState(() => ({ pass: current, requestId: newId() }));
  const [sale] = pass.ledger.movements;
  const beforeFirst = shiftDay(pass.firstDay, -1);
  const beforeLast = shiftDay(pass.lastDay, -1);
  const suggested = latest(beforeFirst, earliest(earliest(today, beforeLast), lastDayOf(pass)));
  const refundFor = (day: string) => decimalAmount(unusedPassMinor(pass, pass.ledger, day), currency);

  const schema = endingForm(pass, currency);
  const form = useZodForm(schema, {
    lastDay: suggested,
    refundMinor: refundFor(suggested),
    method: sale?.method,
    note: '',
  });
  const lastDay = useFieldProps(form.control, 'lastDay');
  const [isWhole, setWhole] = useState(suggested === beforeFirst);

  function endOn(day: string) {
    lastDay.onChange(day);
    form.setValue('refundMinor', refundFor(day));
  }

  function cancelWhole(whole: boolean) {
    setWhole(whole);
    endOn(whole ? beforeFirst : latest(suggested, pass.firstDay));
  }

  async function end(input: z.output<typeof schema>, approval: Approval) {
    const body = { ...input, ...approval, requestId };
    const ended = await api(passEndpoints.end, { params: { id: pass.id }, body });
    const refundedMinor = paidForPass(pass.ledger) - paidForPass(ended.ledger);
    receivePass(ended);
    toast(t(refundedMinor > 0 ? 'passes.end.refunded' : 'passes.end.done', { amount: money(refundedMinor) }));
  }

  return (
    <ApprovalSheet
      title={t('passes.end.title')}
      confirmLabel={t('passes.end.confirm')}
      offlineMessage={t('passes.offline')}
      form={form}
      hideNote={!sale}
      fieldByCode={{ refund_too_high: 'refundMinor' }}
      onApprove={end}
      onClose={onClose}
    >
      <ToggleRow
        label={t('passes.end.whole')}
        hint={t('passes.end.wholeHint')}
        value={isWhole}
        onChange={cancelWhole}
      />
      {!isWhole && (
        <DateField
          {...lastDay}
          onChange={endOn}
          label={t('passes.lastDay')}
          min={pass.firstDay}
          max={beforeLast}
        />
      )}
      <Notice message={pass.tenantName && t('passes.end.tenantHint', { tenantName: pass.tenantName })} />
      {sale && (
        <>
          <FormField
            control={form.control}
            name="refundMinor"
            label={t('passes.end.refund')}
            hint={t('passes.end.refundHint', {
              unused: money(unusedPassMinor(pass, pass.ledger, lastDay.value)),
              paid: money(paidForPass(pass.ledger)),
            })}
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormChoices
            control={form.control}
            name="method"
            label={t('receipt.refund.method')}
            options={paymentMethods
              .filter((method) => method !== 'card' || sale.method === method)
              .map((value) => ({ value, label: t(`receipt.refund.by.${value}`) }))}
            segmented
          />
        </>
      )}
    </ApprovalSheet>
  );
}
