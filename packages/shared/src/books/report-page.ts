import type { Organisation } from '../accounts/records';
import { paperPage } from '../collection/paper';
import { html } from '../html';
import { type Language, translator } from '../i18n';
import { inSlices } from '../lists';
import { formatMoment } from '../time';
import type { SiteCashiers } from './cashiers';
import {
  cashiersTable,
  readableNotation,
  reportScope,
  type ReportTable,
  reportTables,
} from './report-tables';
import type { Report } from './reports';

const css = `
main{display:flex;flex-wrap:wrap;gap:18px 4%;margin-top:8px}
section{width:48%;break-inside:avoid}
section.wide{width:100%;break-inside:auto}
h2{break-after:avoid}
table{width:100%;border-collapse:collapse;font-size:12px;font-variant-numeric:tabular-nums}
tr{break-inside:avoid}
th,td{padding:3px 0 3px 10px;border-bottom:1px solid silver;text-align:right;white-space:nowrap}
th{border-color:currentColor}
tr>:first-child{padding-left:0;text-align:left;white-space:normal}
.cashiers section{width:100%;margin-top:18px;break-inside:avoid}
.cashiers th,.cashiers td{white-space:normal}`;

const CASHIERS_ACROSS = 6;

/** A table with too many columns for the paper, turned on its side and cut into parts that fit. */
function turned({ title, headings: [corner = '', ...labels], rows }: ReportTable): ReportTable[] {
  return inSlices(rows, CASHIERS_ACROSS).map((columns) => {
    const line = (first: string, index: number) => [first, ...columns.map((cells) => cells[index] ?? '')];
    return { title, headings: line(corner, 0), rows: labels.map((label, index) => line(label, index + 1)) };
  });
}

const tableHtml = ({ title, headings, rows }: ReportTable) =>
  rows.length > 0 &&
  html`<section class="${headings.length > 4 && 'wide'}">
    <h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (cells) =>
            html`<tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>`,
        )}
      </tbody>
    </table>
  </section>`;

export function reportPageHtml(
  report: Report & { asOf: string; timeZone: string; cashiers: SiteCashiers[] },
  organisation: Organisation,
  language: Language,
  locale: string,
) {
  const t = translator(language);
  const notation = readableNotation(report.currency, locale);
  const days = [...new Set([report.from, report.to])].map(notation.day).join(' – ');
  const moment = `${formatMoment(report.asOf, report.timeZone, locale)} (${report.timeZone})`;
  const body = html`<header>
      <h1>${t('reports.document')}</h1>
      <p>${organisation.name} · ${reportScope(report, t)}</p>
      <p>${days}</p>
      <p>${t('reports.asOf', { moment })}</p>
    </header>
    <main>${Object.values(reportTables(report, t, notation)).map(tableHtml)}</main>
    <div class="cashiers">
      ${report.cashiers.flatMap((site) => turned(cashiersTable(site, t, notation))).map(tableHtml)}
    </div>`;
  return paperPage({ title: `${t('reports.document')} ${days}`, language, size: 'sheet', body, css });
}
