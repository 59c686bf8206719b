import type { Organisation } from '../accounts/records';
import { sumCharges } from '../fees/price';
import { html } from '../html';
import { type Language, translator } from '../i18n';
import { refundDueMinor, unpaidMinor } from '../ledger/balance';
import { sumBy } from '../ledger/figures';
import { isReversed, type Ledger, type Movement, standingMovements } from '../ledger/records';
import { formatMoney } from '../money';
import { billAt, receiptNumber } from '../payments/bill';
import { settlementText } from '../payments/payment-view';
import type { Site } from '../sites/records';
import { formatMinutes, formatMoment } from '../time';
import { customerName, type Vehicle } from '../vehicles/records';
import { paperPage, type PaperRow, paperRows } from './paper';

export interface ReceiptFacts {
  /** A vehicle that has been handed over. */
  vehicle: Vehicle;
  ledger: Ledger;
  organisation: Pick<Organisation, 'name' | 'taxId' | 'currency'>;
  site: Pick<Site, 'name' | 'timezone'>;
  language: Language;
  locale: string;
  /** A ticket's link can be passed on, so its receipt names no person, no place and no reason for a skip. */
  forGuest?: boolean;
  /** A refund or a correction changes a receipt, so a copy on paper says when it was made. */
  printedAt?: string;
}

/** Where to find a car that nobody is fetching, such as `B/14`. */
export const unfetchedPlace = ({ driverId, fetchStatus, location, bay }: Vehicle) =>
  driverId === null && fetchStatus === null && location !== null ? `${location}/${bay}` : null;

const changeFrom = ({ receivedMinor, amountMinor, tipMinor }: Movement) =>
  receivedMinor === null ? null : receivedMinor - amountMinor - tipMinor;

/** The change from the last cash that a stay was paid, or null where there was none. */
export function changeMinor({ movements }: Ledger) {
  const cash = standingMovements(movements)
    .filter(({ receivedMinor }) => receivedMinor)
    .at(-1);
  return cash ? changeFrom(cash) : null;
}

const ADJUSTMENTS = ['waiver', 'undercharge', 'goodwill', 'rounding'] as const;

const row = (label: string, value: string | false | null, strong?: boolean): PaperRow[] =>
  value ? [{ label, value, strong }] : [];

/** A receipt's lines, from stored figures alone. The screen and the paper both show these. */
export function receiptRows(facts: ReceiptFacts) {
  const { vehicle, ledger, organisation, site, locale, forGuest } = facts;
  const { skip, handedOverAt } = vehicle;
  const t = translator(facts.language);
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  const moneyIfAny = (amountMinor: number) => amountMinor !== 0 && money(amountMinor);
  const moment = (at: string) => formatMoment(at, site.timezone, locale);

  const bill = billAt(vehicle, vehicle.lastEventAt);
  const linesOf = (wanted: string) => sumCharges(ledger.lines.filter(({ kind }) => kind === wanted));
  // The vehicle's own figures have goodwill taken off already.
  const goodwill = linesOf('goodwill');
  const price = sumCharges([bill, { feeMinor: -goodwill.feeMinor, taxMinor: -goodwill.taxMinor }]);
  const charged = sumCharges([price, ...ADJUSTMENTS.map(linesOf)]);
  const adjustments = ADJUSTMENTS.flatMap((kind) =>
    row(t(`payment.sum.${kind}`), moneyIfAny(linesOf(kind).totalMinor)),
  );
  const isAdjusted = adjustments.length > 0;
  const standing = standingMovements(ledger.movements);
  const paid = standing.filter(
    ({ kind, amountMinor, tipMinor }) => kind === 'payment' && amountMinor + tipMinor > 0,
  );
  // With no signal, a phone knows of earlier payments only by their sum.
  const unlistedMinor = Math.max(0, vehicle.paidMinor - sumBy(standing, ({ amountMinor }) => amountMinor));

  function paymentRows(payment: Movement) {
    const change = changeFrom(payment);
    return [
      ...row(t(`receipt.paidBy.${payment.method}`), money(payment.amountMinor)),
      ...row(t('receipt.reference'), payment.reference),
      ...row(t('receipt.slip'), payment.method === 'card' && payment.providerRef),
      ...row(t('receipt.tip'), moneyIfAny(payment.tipMinor)),
      ...row(t('receipt.received'), payment.receivedMinor !== null && money(payment.receivedMinor)),
      ...row(t('receipt.change'), change !== null && money(change)),
    ];
  }
  const correctionRows = (wrong: Movement) =>
    row(
      t(`receipt.corrected.${wrong.method}`),
      isReversed(wrong, ledger.movements) && !becameTip(wrong) && money(Math.abs(wrong.amountMinor)),
    );
  const becameTip = ({ id, tipMinor }: Movement) =>
    standing.some((right) => right.replaces === id && !right.approvedBy && right.tipMinor > tipMinor);
  const refundRows = ({ kind, method, amountMinor }: Movement) =>
    row(t(`receipt.refunded.${method}`), kind === 'refund' && money(-amountMinor), true);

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
      ...row(t('terms.charge.fee'), money(price.feeMinor)),
      ...row(
        t('receipt.tax', { rate: vehicle.tariff.taxRatePct.toLocaleString(locale) }),
        money(price.taxMinor),
      ),
      ...row(t('terms.charge.total'), money(price.totalMinor), !isAdjusted),
      ...adjustments,
      ...row(t('payment.sum.charged'), isAdjusted && money(charged.totalMinor), true),
      ...row(t('payment.sum.taxCharged'), isAdjusted && money(charged.taxMinor)),
    ],
    payment: [
      ...row(t('receipt.method'), settlementText(vehicle, t)),
      ...row(t(paid.length > 0 ? 'receipt.paidEarlier' : 'terms.charge.paid'), moneyIfAny(unlistedMinor)),
      ...paid.flatMap(paymentRows),
      ...ledger.movements.flatMap(correctionRows),
      ...row(t('receipt.waived'), skip && money(skip.waivedMinor)),
      ...row(t('receipt.reason'), !forGuest && skip && t(`terms.skipReason.${skip.reason}`)),
      ...standing.flatMap(refundRows),
      ...row(t('receipt.unpaid'), moneyIfAny(unpaidMinor(vehicle)), true),
      ...row(t('receipt.refundDue'), moneyIfAny(refundDueMinor(vehicle)), true),
    ],
  };
}

/** The receipt as part of a page that includes `paperCss`. */
export function receiptFragment(facts: ReceiptFacts) {
  const { organisation, site, printedAt } = facts;
  const t = translator(facts.language);
  return html`<article class="paper">
    <header>
      <h2>${organisation.name}</h2>
      <p>${site.name}</p>
      ${organisation.taxId && html`<p>${t('receipt.taxId', { taxId: organisation.taxId })}</p>`}
    </header>
    ${Object.values(receiptRows(facts)).map(paperRows)}
    <footer>
      <p>${t('receipt.thanks')}</p>
      ${printedAt && html`<p>${t('receipt.printedAt', { moment: formatMoment(printedAt, site.timezone, facts.locale) })}</p>`}
    </footer>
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
