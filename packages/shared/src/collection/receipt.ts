import type { Organisation } from '../accounts/records';
import { html } from '../html';
import { type Language, translator } from '../i18n';
import { formatMoney } from '../money';
import { billAt, receiptNumber, refundDueMinor } from '../payments/bill';
import type { Payment } from '../payments/records';
import type { Site } from '../sites/records';
import { formatMinutes, formatMoment } from '../time';
import { customerName, type Vehicle } from '../vehicles/records';
import { paperPage, type PaperRow, paperRows } from './paper';

export interface ReceiptFacts {
  /** A vehicle that has been handed over. */
  vehicle: Vehicle;
  payments: Payment[];
  organisation: Pick<Organisation, 'name' | 'taxId' | 'currency'>;
  site: Pick<Site, 'name' | 'timezone'>;
  language: Language;
  locale: string;
  /** A ticket's link can be passed on, so its receipt names no person, no place and no reason for a skip. */
  forGuest?: boolean;
}

/** Where to find a car that nobody is fetching, such as `B/14`. */
export const unfetchedPlace = ({ driverId, fetchStatus, location, bay }: Vehicle) =>
  driverId === null && fetchStatus === null && location !== null ? `${location}/${bay}` : null;

/** The change from the cash that settled a stay, or null where no cash did. */
export function changeMinor({ settlement, paymentId }: Vehicle, payments: Payment[]) {
  const cash = settlement === 'cash' && payments.find(({ id }) => id === paymentId);
  return cash && cash.receivedMinor !== null ? cash.receivedMinor - cash.amountMinor : null;
}

const row = (label: string, value: string | false | null, strong?: boolean): PaperRow[] =>
  value ? [{ label, value, strong }] : [];

/** A receipt's lines, from stored figures alone. The screen and the paper both show these. */
export function receiptRows(facts: ReceiptFacts) {
  const { vehicle, organisation, site, locale, forGuest } = facts;
  const { skip, settlement, handedOverAt } = vehicle;
  const t = translator(facts.language);
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  const moneyIfAny = (amountMinor: number) => amountMinor > 0 && money(amountMinor);
  const moment = (at: string) => formatMoment(at, site.timezone, locale);

  const bill = billAt(vehicle, vehicle.lastEventAt);
  const paid = facts.payments.filter(({ status, amountMinor }) => status === 'paid' && amountMinor > 0);
  // With no signal, a phone knows of earlier payments only by their sum.
  const unlistedMinor = paid.reduce((rest, { amountMinor }) => rest - amountMinor, vehicle.paidMinor);

  return {
    stay: [
      ...row(t('receipt.number'), receiptNumber(vehicle.id)),
      ...row(t('receipt.token'), vehicle.token),
      ...row(t('receipt.plate'), vehicle.plate),
      ...row(t(`terms.customerType.${vehicle.customerType}`), !forGuest && customerName(vehicle)),
      ...row(t('receipt.place'), !forGuest && unfetchedPlace(vehicle)),
      ...row(t('receipt.in'), moment(vehicle.claimedAt)),
      ...row(t('receipt.out'), handedOverAt && moment(handedOverAt)),
    ],
    charge: [
      ...row(t('terms.charge.duration'), formatMinutes(bill.minutes)),
      ...row(t('terms.charge.fee'), money(bill.feeMinor)),
      ...row(
        t('receipt.tax', { rate: vehicle.tariff.taxRatePct.toLocaleString(locale) }),
        money(bill.taxMinor),
      ),
      ...row(t('terms.charge.total'), money(bill.totalMinor), true),
    ],
    payment: [
      ...row(t('receipt.method'), settlement && t(`terms.settlement.${settlement}`)),
      ...row(t(paid.length > 0 ? 'receipt.paidEarlier' : 'terms.charge.paid'), moneyIfAny(unlistedMinor)),
      ...paid.flatMap(({ method, amountMinor, receivedMinor, reference }) => [
        ...row(t(`receipt.paidBy.${method}`), money(amountMinor)),
        ...row(t('receipt.reference'), reference),
        ...row(t('receipt.received'), receivedMinor !== null && money(receivedMinor)),
        ...row(t('receipt.change'), receivedMinor !== null && money(receivedMinor - amountMinor)),
      ]),
      ...row(t('receipt.waived'), skip && money(skip.waivedMinor)),
      ...row(t('receipt.reason'), !forGuest && skip && t(`terms.skipReason.${skip.reason}`)),
      ...row(t('receipt.refundDue'), moneyIfAny(refundDueMinor(vehicle)), true),
    ],
  };
}

/** The receipt as part of a page that includes `paperCss`. */
export function receiptFragment(facts: ReceiptFacts) {
  const { organisation, site } = facts;
  const t = translator(facts.language);
  return html`<article class="paper">
    <header>
      <h2>${organisation.name}</h2>
      <p>${site.name}</p>
      ${organisation.taxId && html`<p>${t('receipt.taxId', { taxId: organisation.taxId })}</p>`}
    </header>
    ${Object.values(receiptRows(facts)).map(paperRows)}
    <footer>${t('receipt.thanks')}</footer>
  </article>`;
}

export const receiptTitle = ({ vehicle, language }: ReceiptFacts) =>
  `${translator(language)('receipt.title')} ${receiptNumber(vehicle.id)}`;

/** The receipt as a document to print or share. */
export const receiptHtml = (facts: ReceiptFacts) =>
  paperPage({
    title: receiptTitle(facts),
    language: facts.language,
    size: 'slip',
    body: receiptFragment(facts),
  });
