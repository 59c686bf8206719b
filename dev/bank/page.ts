import { decimalAmount, formatMoney, html, type Payment } from '@keystand/shared';
import { toolPage } from '../tool-page';

export interface Code extends Payment {
  reference: string;
  token: string;
  site: string;
  orgId: string;
  currency: string;
}

const card = ({ reference, token, site, status, amountMinor, tipMinor, currency, payload }: Code) =>
  html`<form class="card" method="post" aria-label="${reference}">
    <small>${site} · token ${token} · ${reference} · ${status}</small>
    <h2>${formatMoney(amountMinor + tipMinor, currency, 'en')}</h2>
    <pre>${payload}</pre>
    <input type="hidden" name="reference" value="${reference}" />
    <label
      >Amount
      <input
        name="amount"
        value="${decimalAmount(amountMinor + tipMinor, currency)}"
        inputmode="decimal"
        size="9"
    /></label>
    <button name="outcome" value="paid">Pay</button>
    <button name="outcome" value="failed">Fail</button>
  </form>`;

export const bankPage = (codes: Code[], result: string) =>
  toolPage(
    'Test bank',
    html`<p>Pays the newest QR codes through the real webhook. <a href="?">Refresh</a></p>
      <p role="status"><strong>${result}</strong></p>
      ${codes.length > 0 ? codes.map(card) : 'Nothing yet. Choose QR on a Payment screen, then refresh.'}`,
  );
