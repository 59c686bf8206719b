import { billAt, feeHeldAt, formatMinutes, formatMoney, html, liveCode } from '@keystand/shared';
import type { Reader } from '../../../shared/page/reader';
import type { Ticket } from '../guest.service';

export function feeCard({ vehicle, payments, organisation, now }: Ticket, { locale, t }: Reader) {
  const bill = billAt(vehicle, feeHeldAt(vehicle, payments, now) ?? now);
  const code = liveCode(vehicle, payments, now);
  const codeMinor = code ? code.amountMinor + code.tipMinor : bill.owedMinor;
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  const line = (label: string, value: string) =>
    html`<p class="split muted"><span>${label}</span> <span>${value}</span></p>`;
  return html`<div class="card">
    <p class="split"><b>${t('guest.feeSoFar')}</b> <span class="amount">${money(bill.totalMinor)}</span></p>
    <div>
      ${[
        line(t('terms.charge.duration'), formatMinutes(bill.minutes)),
        line(t('terms.charge.fee'), money(bill.feeMinor)),
        line(t('terms.charge.tax'), money(bill.taxMinor)),
        bill.paidMinor > 0 && [
          line(t('terms.charge.paid'), money(bill.paidMinor)),
          line(t('terms.charge.owed'), money(bill.owedMinor)),
        ],
        codeMinor !== bill.owedMinor && line(t('payment.part.onCode'), money(codeMinor)),
      ]}
    </div>
  </div>`;
}
