import type { Organisation } from '../accounts/records';
import { paperPage, type PaperRow, paperRows } from '../collection/paper';
import { html } from '../html';
import { type Language, type Translate, translator } from '../i18n';
import { formatMoney } from '../money';
import { formatMoment } from '../time';
import type { CashUp } from './cash-ups';
import { floatChange } from './drawer';
import { nameOrDeleted } from './staff-name';

/** Any count can be made to match by changing the float, so that is not called balanced. */
export function drawerVerdict(differenceMinor: number, floatChangeMinor = 0) {
  if (differenceMinor !== 0) return differenceMinor > 0 ? 'over' : 'short';
  return floatChangeMinor === 0 ? 'balanced' : 'floatChanged';
}

export const formatDifference = (differenceMinor: number, currency: string, locale: string) =>
  `${differenceMinor > 0 ? '+' : ''}${formatMoney(differenceMinor, currency, locale)}`;

/** A cash-up in words, for its screen and its slip alike. */
export function cashUpRows(cashUp: CashUp, t: Translate, currency: string, locale: string) {
  const amount = (label: string, amountMinor: number): PaperRow => ({
    label,
    value: formatMoney(amountMinor, currency, locale),
  });
  const moment = (label: string, at: string): PaperRow => ({
    label,
    value: formatMoment(at, cashUp.timezone, locale),
  });
  const ifAny = (label: string, amountMinor: number) => amountMinor !== 0 && amount(label, amountMinor);
  const shown = (...rows: (PaperRow | false)[]) => rows.filter((row) => row !== false);
  const { expectedCardMinor, terminalMinor } = cashUp;
  const usedCards = cashUp.cardMinor !== 0 || expectedCardMinor !== 0 || terminalMinor !== null;
  return {
    drawer: shown(
      amount(t('cashUp.float'), cashUp.floatMinor),
      amount(
        t('cashUp.cashTaken', { number: cashUp.cashCount - cashUp.lateCount }),
        cashUp.cashMinor - cashUp.lateMinor,
      ),
      cashUp.lateCount > 0 && amount(t('cashUp.lateCash', { number: cashUp.lateCount }), cashUp.lateMinor),
      ifAny(t('cashUp.cashTips'), cashUp.cashTipMinor),
      ifAny(t('cashUp.cashRefunds'), -cashUp.cashRefundMinor),
      ifAny(t('cashUp.paidOut'), -cashUp.paidOutMinor),
      ifAny(t('cashUp.earlier'), -cashUp.earlierCashMinor),
      amount(t('cashUp.expected'), cashUp.expectedMinor),
      amount(t('cashUp.counted'), cashUp.countedMinor),
      {
        label: t('cashUp.difference'),
        value: formatDifference(cashUp.differenceMinor, currency, locale),
        strong: true,
      },
    ),
    cards: usedCards
      ? shown(
          amount(t('cashUp.cardPayments', { number: cashUp.cardCount }), cashUp.cardMinor),
          ifAny(t('cashUp.cardAdjustments'), expectedCardMinor - cashUp.cardMinor),
          amount(t('cashUp.expectedOnTerminal'), expectedCardMinor),
          terminalMinor !== null && amount(t('cashUp.terminal'), terminalMinor),
          terminalMinor !== null && {
            label: t('cashUp.terminalDifference'),
            value: formatDifference(terminalMinor - expectedCardMinor, currency, locale),
            strong: true,
          },
        )
      : [],
    elsewhere: shown(
      amount(t('cashUp.qrPayments', { number: cashUp.qrCount }), cashUp.qrMinor),
      amount(t('cashUp.skipped', { number: cashUp.skipCount }), cashUp.waivedMinor),
    ),
    allMethods: shown(
      ifAny(t('cashUp.allTips'), cashUp.tipMinor),
      ifAny(t('cashUp.allRefunds'), cashUp.refundedMinor),
      ifAny(t('cashUp.corrected'), cashUp.correctedMinor),
    ),
    shift: shown(
      { label: t('cashUp.site'), value: cashUp.siteName },
      { label: t('cashUp.holder'), value: nameOrDeleted(cashUp.userName, t) },
      cashUp.closedBy !== cashUp.userId && {
        label: t('cashUp.countedBy'),
        value: nameOrDeleted(cashUp.closedByName, t),
      },
      cashUp.previousClosedAt !== null && moment(t('cashUp.previous'), cashUp.previousClosedAt),
      moment(t('cashUp.closed'), cashUp.closedAt),
      floatChange(cashUp) !== 0 && amount(t('leaks.carriedFloat'), cashUp.carriedFloatMinor ?? 0),
    ),
  };
}

export function cashUpSlipHtml(
  cashUp: CashUp,
  organisation: Organisation,
  language: Language,
  locale: string,
) {
  const t = translator(language);
  const { shift, ...money } = cashUpRows(cashUp, t, organisation.currency, locale);
  const groups = [shift, ...Object.values(money)].filter((rows) => rows.length > 0);
  const body = html`<header>
      <h1>${organisation.name}</h1>
      <p>
        ${t('cashUp.title')} ·
        ${t(`cashUp.verdict.${drawerVerdict(cashUp.differenceMinor, floatChange(cashUp))}`)}
      </p>
    </header>
    ${groups.map(paperRows)}
    <footer>
      <p dir="auto">${cashUp.note}</p>
      <p class="signature">${t('cashUp.countedBy')}</p>
      <p class="signature">${t('cashUp.receivedBy')}</p>
    </footer>`;
  const css = '.paper .signature{margin-top:44px;border-top:1px solid}';
  return paperPage({ title: t('cashUp.title'), language, size: 'slip', body, css });
}
