import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { Refusal } from '../errors';
import { decimalAmount } from '../money';
import { LINK_PLACEHOLDER, type LinkPlaceholder, type Payee, tidyPixKey } from './payee';

interface Demand {
  amountMinor: number;
  currency: string;
  /** Letters and digits, which every scheme carries to the payee's statement unchanged. */
  reference: string;
}

/** The text of a QR that the customer's own banking app can pay. */
export function paymentCode(payee: Payee, { amountMinor, currency, reference }: Demand): string {
  const amount = decimalAmount(amountMinor, currency);
  switch (payee.scheme) {
    case 'upi': {
      const merchant = payee.mc ? `&mc=${payee.mc}` : '';
      // UPI apps want `@` as it is and a space as %20, so this is no job for URLSearchParams.
      return `upi://pay?pa=${payee.address}&pn=${encodeURIComponent(payee.name)}${merchant}&tr=${reference}&tn=${reference}&am=${amount}&cu=${currency}`;
    }
    case 'pix': {
      const { key, name: merchantName, city: merchantCity } = payee;
      const code = generatePixPayload({
        key: tidyPixKey(key),
        merchantName,
        merchantCity,
        amount: Number(amount),
        txid: reference,
      });
      if (code === null) throw new Refusal('no_payee');
      return code;
    }
    case 'sepa':
      // EPC069-12 version 2 in UTF-8. The blank lines are the BIC, the purpose and the structured reference.
      return [
        'BCD',
        '002',
        '1',
        'SCT',
        '',
        payee.name,
        payee.iban,
        currency + amount,
        '',
        '',
        reference,
      ].join('\n');
    case 'link': {
      const values: Record<LinkPlaceholder, string> = {
        '{amount}': amount,
        '{amount_minor}': String(amountMinor),
        '{currency}': currency,
        '{reference}': reference,
      };
      return payee.template.replace(LINK_PLACEHOLDER, (name) => values[name as LinkPlaceholder]);
    }
  }
}
