import { Html, html } from '../html';
import type { Language } from '../i18n';

export interface PaperRow {
  label: string;
  value: string;
  /** For a total. */
  strong?: boolean;
}

/** A row, or none where it has no value. */
export const paperRow = (
  label: string,
  value: string | false | null | undefined,
  strong?: boolean,
): PaperRow[] => (value ? [{ label, value, strong }] : []);

/** Styles for whatever is inside an element of class `paper`. They set no colour, so a web page can embed them. */
export const paperCss = `
.paper{font:14px/1.4 system-ui,-apple-system,Roboto,sans-serif;overflow-wrap:anywhere}
.paper header,.paper footer{text-align:center;padding:10px 0}
.paper h1,.paper h2,.paper p{margin:0}
.paper header p,.paper footer p,.paper dd{white-space:pre-line}
.paper h1,.paper header h2{font-size:20px;line-height:1.25}
.paper h2{font-size:15px}
.paper h3{margin:8px 0 0;font-size:16px;letter-spacing:.06em;text-transform:uppercase}
.paper .signature{display:none;width:60%;margin:36px auto 10px;border-top:1px solid}
@media print{.paper .signature{display:block}}
.paper dl,.paper footer{margin:0;padding:10px 0;border-top:1px dashed;break-inside:avoid}
.paper dl div{display:flex;flex-wrap:wrap;align-items:baseline;gap:0 12px;padding:1px 0}
.paper dd{flex:auto;margin:0;text-align:right;font-variant-numeric:tabular-nums}
.paper .strong{font-size:18px;font-weight:700}`;

const pageCss = {
  // The printable width of an 80 mm till roll. On narrower rolls it shrinks, and on a sheet it is centred.
  slip: '@page{margin:4mm}body{max-width:72mm;margin:0 auto}',
  sheet: '@page{margin:14mm}body{margin:0}',
};

export type PaperSize = keyof typeof pageCss;

/** One ruled group of labels and values. */
export const paperRows = (rows: PaperRow[]) =>
  html`<dl>
    ${rows.map(
      ({ label, value, strong }) =>
        html`<div class="${strong && 'strong'}">
          <dt>${label}</dt>
          <dd dir="auto">${value}</dd>
        </div>`,
    )}
  </dl>`;

interface PaperPage {
  title: string;
  language: Language;
  size: PaperSize;
  body: Html;
  /** More styles. They are not escaped, so they must hold no user's text. */
  css?: string;
}

/** A whole document to print or to share as a PDF. */
export const paperPage = ({ title, language, size, body, css = '' }: PaperPage) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${title}</title>
        ${new Html(`<style>${pageCss[size]}${paperCss}${css}</style>`)}
      </head>
      <body class="paper">
        ${body}
      </body>
    </html>`.markup;
