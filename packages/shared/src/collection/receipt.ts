import type { Organisation } from '../accounts/records';
import { sumCharges } from '../fees/price';
import { translator } from '../i18n';
import { refundDueMinor, unpaidMinor } from '../ledger/balance';
import { sumBy } from '../ledger/figures';
import { isReversed, type Ledger, type Movement, standingMovements } from '../ledger/records';
import { formatMoney } from '../money';
import { billAt } from '../payments/bill';
import { settlementText } from '../payments/payment-view';
import type { Site } from '../sites/records';
import { documentRows, type Wording } from '../tax/document-rows';
import { stayReference } from '../tax/numbers';
import { type DocumentLine, standingNotes, standingSale, type TaxDocument } from '../tax/records';
import { issuesTaxInvoices } from '../tax/seller';
import { shareCharge } from '../tenants/share';
import { formatMinutes, formatMoment } from '../time';
import { customerName, type Vehicle } from '../vehicles/records';
import { paperRow as row } from './paper';
import type { SalesPaper } from './sales-paper';

export interface ReceiptFacts extends Wording {
  vehicle: Vehicle;
  ledger: Ledger;
  /** None until the server has numbered its receipt, and none where the guest was charged nothing. */
  documents: TaxDocument[];
  organisation: Pick<Organisation, 'name' | 'taxId' | 'currency'>;
  site: Pick<Site, 'name' | 'timezone'>;
  /** A ticket's link can be passed on, so its receipt names no person, no place and no reason for a skip. */
  forGuest?: boolean;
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

const hasTaxDetails = ({ seller, taxes }: TaxDocument) =>
  issuesTaxInvoices(seller) || seller.serviceCode !== null || taxes.some(({ parts }) => parts.length > 0);

/** A receipt's lines, from stored figures alone. The screen and the paper both show these. */
export function receiptRows(facts: ReceiptFacts) {
  const { vehicle, ledger, documents, organisation, site, locale, forGuest } = facts;
  const { skip, validation, handedOverAt } = vehicle;
  const t = translator(facts.language);
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  const moneyIfAny = (amountMinor: number) => amountMinor !== 0 && money(amountMinor);
  const moment = (at: string) => formatMoment(at, site.timezone, locale);

  const receipt = standingSale(documents);
  const issued = receipt && documentRows(receipt, facts);
  const reference = stayReference(vehicle.id);
  const notes = standingNotes(documents).filter((note) => note.lines.length > 0);

  const bill = billAt(vehicle, vehicle.lastEventAt);
  // What has changed the charge since the receipt was issued is on its notes.
  const lines: Omit<DocumentLine, 'ratePct'>[] =
    receipt?.lines ?? ledger.lines.filter(({ payer }) => payer === 'guest');
  const linesOf = (wanted: string) => sumCharges(lines.filter(({ kind }) => kind === wanted));
  // With no signal, a phone may know of another desk's handover only by its sums.
  const price = lines.some(({ kind }) => kind === 'parking')
    ? linesOf('parking')
    : sumCharges([shareCharge(vehicle, bill).guest]);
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
    identity: issued?.identity ?? [],
    buyer: issued?.buyer ?? [],
    stay: [
      ...row(t('tax.reference'), reference !== receipt?.number && reference),
      ...row(t('receipt.token'), vehicle.token),
      ...row(t('receipt.plate'), vehicle.plate),
      ...row(t(`terms.customerType.${vehicle.customerType}`), !forGuest && customerName(vehicle)),
      ...row(t('receipt.place'), !forGuest && unfetchedPlace(vehicle)),
      ...row(t('receipt.in'), moment(vehicle.claimedAt)),
      ...row(t('receipt.out'), handedOverAt && moment(handedOverAt)),
    ],
    // The rest is of the guest's part alone, as their receipt is.
    tenant: validation?.billedMinor
      ? [
          ...row(t('tenants.wholeStay'), money(price.totalMinor + validation.billedMinor)),
          ...row(t('tenants.billedTo', { tenantName: validation.tenantName }), money(validation.billedMinor)),
        ]
      : [],
    charge: [
      ...row(
        t(vehicle.tariff.freeWait ? 'prices.timeCharged' : 'terms.charge.duration'),
        formatMinutes(bill.minutes),
      ),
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
    tax: issued && hasTaxDetails(receipt) ? [...issued.service, ...issued.taxes] : [],
    notes: [
      ...notes.flatMap((note) =>
        row(`${t(`tax.kinds.${note.kind}`)} ${note.number}`, money(sumCharges(note.lines).totalMinor)),
      ),
      ...row(t('tax.chargedNow'), notes.length > 0 && money(vehicle.chargedMinor)),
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

/** A stay's numbered receipt or, until the server has issued the one that is due, its payment slip. */
export function receiptPaper(facts: ReceiptFacts): SalesPaper {
  const { vehicle, organisation, site } = facts;
  const groups = Object.values(receiptRows(facts));
  const receipt = standingSale(facts.documents);
  if (receipt) return { ...documentRows(receipt, facts).heading, groups };

  const t = translator(facts.language);
  const isDue = vehicle.chargedMinor > 0;
  return {
    seller: organisation.name,
    details: [site.name],
    title: isDue ? t('tax.slip') : null,
    name: `${t(isDue ? 'tax.slip' : 'receipt.title')} ${stayReference(vehicle.id)}`,
    groups,
    note: isDue && t('tax.slipNote'),
  };
}

/** What a guest who pays on arrival takes away. Nothing is charged until the handover, so it shows only the money. */
export function advanceSlip(facts: Omit<ReceiptFacts, 'documents'>): SalesPaper {
  const unissued = { ...facts, documents: [], forGuest: true };
  const { stay, payment } = receiptRows(unissued);
  const t = translator(facts.language);
  return {
    ...receiptPaper(unissued),
    title: t('tax.slip'),
    name: `${t('tax.slip')} ${stayReference(facts.vehicle.id)}`,
    groups: [stay, payment],
    note: t('prices.advance.slipNote'),
  };
}
