import { paperRow as row } from '../collection/paper';
import type { SalesPaper } from '../collection/sales-paper';
import { sumCharges } from '../fees/price';
import { type Language, type Translate, translator } from '../i18n';
import { formatMoney } from '../money';
import { formatMoment } from '../time';
import { type DocumentLine, isSale, type Seller, type TaxDocument } from './records';
import { issuesTaxInvoices, isUnderGst } from './seller';

export interface Wording {
  language: Language;
  locale: string;
}

export const taxTerms = (seller: Seller, t: Translate) =>
  t(isUnderGst(seller) ? 'tax.terms.gst' : 'tax.terms.other', { returnObjects: true });

/** What a document prints, from itself alone. A stay's receipt sets these among rows of its own. */
export function documentRows(document: TaxDocument, { language, locale }: Wording) {
  const { kind, number, at, issuedAt, seller, buyer, original, lines, taxes, refundedMinor } = document;
  const t = translator(language);
  const date = (moment: string) => formatMoment(moment, seller.timezone, locale, 'date');
  const money = (amountMinor: number) => formatMoney(amountMinor, seller.currency, locale);
  // A credit note states what it credits.
  const stated = (amountMinor: number) => money(kind === 'credit_note' ? 0 - amountMinor : amountMinor);
  const rateText = (ratePct: number) => ratePct.toLocaleString(locale, { maximumFractionDigits: 4 });
  const isGst = isUnderGst(seller);
  const terms = taxTerms(seller, t);
  const isTaxInvoice = isSale(document) && issuesTaxInvoices(seller);
  const title = t(isTaxInvoice ? 'tax.taxInvoice' : `tax.kinds.${kind}`);
  const stateCode = isGst && /^\d\d/.exec(seller.taxId ?? '')?.[0];

  const labelOf = ({ description, kind }: DocumentLine) =>
    description ?? t(kind === 'parking' ? 'tax.parking' : `payment.sum.${kind}`);
  const lineRows = (wanted: (line: DocumentLine) => boolean) =>
    lines.filter(wanted).flatMap((line) => row(labelOf(line), stated(line.feeMinor)));

  return {
    heading: {
      seller: seller.name,
      details: [seller.siteName, seller.address, seller.taxId && `${terms.taxId} ${seller.taxId}`],
      title: kind === 'receipt' && !isTaxInvoice ? null : title,
      name: `${title} ${number}`,
      isSigned: isGst,
    },
    identity: [
      ...row(t(kind === 'receipt' && !isTaxInvoice ? 'receipt.number' : 'tax.number'), number),
      ...row(t('tax.date'), date(at)),
      ...row(t('tax.issued'), date(issuedAt) !== date(at) && date(issuedAt)),
      ...row(t(isSale(document) ? 'tax.replaces' : 'tax.original'), original && original.number),
      ...row(t('tax.originalDate'), original && date(original.at)),
    ],
    buyer: [
      ...row(t('tax.billedTo'), buyer && buyer.name),
      ...row(terms.taxId, buyer && buyer.taxId),
      ...row(t('tax.address'), buyer && buyer.address),
    ],
    taxedLines: lineRows(({ ratePct }) => ratePct !== null),
    taxes: taxes.flatMap(({ ratePct, feeMinor, taxMinor, parts }) => [
      ...row(t('tax.taxable'), stated(feeMinor)),
      ...row(t('receipt.tax', { rate: rateText(ratePct) }), parts.length === 0 && stated(taxMinor)),
      ...parts.flatMap((part) =>
        row(t('tax.part', { name: part.name, rate: rateText(part.ratePct) }), stated(part.taxMinor)),
      ),
    ]),
    total: [
      ...lineRows(({ ratePct }) => ratePct === null),
      ...row(
        t(kind === 'credit_note' ? 'tax.credited' : 'terms.charge.total'),
        lines.length > 0 && stated(sumCharges(lines).totalMinor),
        true,
      ),
      ...row(t('tax.refunded'), refundedMinor > 0 && money(refundedMinor), lines.length === 0),
    ],
    service: [
      ...row(t('tax.service'), t('tax.parking')),
      ...row(terms.serviceCode, seller.serviceCode),
      ...row(t('tax.placeOfSupply'), stateCode && t('tax.stateCode', { code: stateCode })),
      ...row(t('tax.reverseCharge'), isGst && t('tax.no')),
    ],
  };
}

/** Any document on a paper of its own. */
export function documentPaper(document: TaxDocument, wording: Wording): SalesPaper {
  const { heading, identity, buyer, service, taxedLines, taxes, total } = documentRows(document, wording);
  return { ...heading, groups: [identity, buyer, service, taxedLines, [...taxes, ...total]] };
}
