import {
  accountRows,
  documentRows,
  formatMinutes,
  formatMoment,
  formatMoney,
  formatMonth,
  html,
  lineWords,
  paperRow,
  paperRows,
  type StatementLine,
  type TenantStatement,
} from '@keystand/shared';
import type { Page } from '../../shared/page/frame';
import type { Reader } from '../../shared/page/reader';
import type { Copy } from './copies.service';
import { plateEnding } from './statement-table';

const MOST_LINES = 1000;

interface Words extends Reader {
  money: (amountMinor: number) => string;
}

export const statementCss = `
main{max-width:760px}
.pair{display:grid;grid-template-columns:repeat(auto-fit,minmax(min(240px,100%),1fr));gap:0 40px}
.pair:has(button){gap:12px}
.paper header{padding:0 0 16px;text-align:left}
.paper h1{margin-bottom:8px;font-size:28px}
.paper header h2{font:700 18px/1.4 system-ui,sans-serif;letter-spacing:0}
.paper dl{border-top-style:solid}
.paper dl div:not(.strong) dt{color:var(--muted)}
.paper .signature{width:40%;margin:48px 0 0 auto;text-align:center}
a.quiet{display:grid;place-items:center;min-height:56px;border-radius:14px;font-size:19px;font-weight:600;text-decoration:none}
table{width:100%;border-collapse:collapse;font-size:15px;font-variant-numeric:tabular-nums}
th,td{padding:8px 12px 8px 0;border-top:1px solid var(--line);text-align:left;vertical-align:top}
th{border:0}
tr{break-inside:avoid}
tr>:first-child{white-space:nowrap}
tr>:last-child{padding-right:0;text-align:right;white-space:nowrap}
bdi{margin-right:8px}
small{color:var(--muted);font-size:inherit}
@media screen and (max-width:599px){thead{display:none}tr{display:grid;grid-template-columns:1fr auto}td{padding-bottom:0}
  td:nth-child(2){grid-area:2/1/3/3;padding:0 0 8px;border:0}small{display:block}}
@page{margin:16mm}
@media print{:root{--muted:#475569;--line:#CBD5E1}html,body{padding:0;background:none}main{display:block;max-width:none}
  .card{display:block;padding:0 0 16px}#actions{display:none}.paper{font-size:13px}table{font-size:11px}th,td{padding-block:3px}
  h2{break-after:avoid}}`;

/** A statement that came to nothing has no tax document, and nor has one that is over ten years old. */
function invoiceCard({ statement, document, seller }: Copy, words: Words) {
  const { t, locale, money } = words;
  const { month, tenantName, totalMinor, issued } = statement;
  const rows = document && documentRows(document, words);
  const account = issued ? accountRows(totalMinor, issued, t) : [];
  const groups = rows
    ? [rows.service, rows.taxedLines, [...rows.taxes, ...rows.total]]
    : [paperRow(t('terms.charge.total'), money(totalMinor), true)];
  return html`<div class="card">
    <article class="paper">
      <header>
        <h1>${rows?.heading.title ?? t('statements.statement')}</h1>
        <h2 dir="auto">${seller.name}</h2>
        ${(rows?.heading.details ?? [seller.siteName]).map((detail) => detail && html`<p>${detail}</p>`)}
      </header>
      <div class="pair">
        ${paperRows([...(rows?.identity ?? []), ...paperRow(t('statements.page.month'), formatMonth(month, locale))])}
        ${paperRows(rows?.buyer ?? paperRow(t('tax.billedTo'), tenantName))}
      </div>
      ${groups.map(paperRows)} ${paperRows(account.map((row) => ({ ...row, value: money(row.amountMinor) })))}
      ${rows?.heading.isSigned && html`<p class="signature">${t('tax.signatory')}</p>`}
    </article>
  </div>`;
}

function linesCard({ lines, lineCount, timezone }: TenantStatement, { t, locale, money }: Words) {
  const words = lineWords(t, locale);
  function lineRow(line: StatementLine) {
    const { at, name, token, minutes, totalMinor } = line;
    const ending = plateEnding(line);
    const details = [
      name && words.title(line),
      token && t('statements.page.car', { token }),
      ending && t('statements.page.plate', { ending }),
      minutes && formatMinutes(minutes),
      words.validator(line),
    ];
    return html`<tr>
      <td>${formatMoment(at, timezone, locale, 'dayAndTime')}</td>
      <td><bdi>${name || words.title(line)}</bdi> <small>${details.filter(Boolean).join(' · ')}</small></td>
      <td>${money(totalMinor)}</td>
    </tr>`;
  }
  const headings = [t('tax.date'), t('statements.column.item'), t('terms.charge.total')];
  return html`<div class="card">
    <h2 class="overline">${t('statements.lineCount', { count: lineCount })}</h2>
    ${lines.length < lineCount && html`<p class="muted">${t('statements.purged')}</p>`}
    ${lines.length > MOST_LINES && html`<p class="muted">${t('statements.page.more', { shown: MOST_LINES })}</p>`}
    <table ${lines.length === 0 && 'hidden'}>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${lines.slice(0, MOST_LINES).map(lineRow)}
      </tbody>
    </table>
  </div>`;
}

export function statementPage(copy: Copy, secret: string, reader: Reader): Page {
  const { t, locale, language } = reader;
  const { statement, seller, document } = copy;
  const words = {
    ...reader,
    money: (amountMinor: number) => formatMoney(amountMinor, seller.currency, locale),
  };
  return {
    language,
    title: `${t('statements.statement')} ${document?.number ?? statement.month} · ${seller.name}`,
    sections: {
      invoice: invoiceCard(copy, words),
      actions: html`<div class="pair">
        <button type="button" data-print>${t('common.print')}</button>
        <a class="quiet" href="/s/${secret}/export?format=xlsx">${t('statements.page.download')}</a>
      </div>`,
      lines: linesCard(statement, words),
    },
  };
}
