import { decimalAmount, formatMoney, html, type Payment } from '@keystand/shared';

export interface Code extends Payment {
  reference: string;
  token: string;
  site: string;
  orgId: string;
  currency: string;
}

const card = ({ reference, token, site, status, amountMinor, currency, payload }: Code) =>
  html`<form method="post" aria-label="${reference}">
    <small>${site} · token ${token} · ${reference} · ${status}</small>
    <h2>${formatMoney(amountMinor, currency, 'en')}</h2>
    <pre>${payload}</pre>
    <input type="hidden" name="reference" value="${reference}" />
    <label
      >Amount
      <input name="amount" value="${decimalAmount(amountMinor, currency)}" inputmode="decimal" size="9"
    /></label>
    <button name="outcome" value="paid">Pay</button>
    <button name="outcome" value="failed">Fail</button>
  </form>`;

export const bankPage = (codes: Code[], result: string) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>Keystand test bank</title>
        <style>
          :root {
            color-scheme: light dark;
          }
          body {
            font: 16px system-ui;
            max-width: 36rem;
            margin: 2rem auto;
            padding: 0 1rem;
          }
          form {
            border: 1px solid #94a3b8;
            border-radius: 16px;
            padding: 1rem;
            margin: 1rem 0;
          }
          h2 {
            margin: 0.25rem 0;
            font-size: 2rem;
          }
          pre {
            white-space: pre-wrap;
            overflow-wrap: anywhere;
          }
          input,
          button {
            font: inherit;
            padding: 0.6rem 1rem;
          }
        </style>
      </head>
      <body>
        <h1>Test bank</h1>
        <p>Pays the newest QR codes through the real webhook. <a href="?">Refresh</a></p>
        <p role="status"><strong>${result}</strong></p>
        ${codes.length > 0 ? codes.map(card) : 'Nothing yet. Choose QR on a Payment screen, then refresh.'}
      </body>
    </html>`.markup;
