import { type Html, html } from '../html';
import { type Language, translator } from '../i18n';
import { paperPage, type PaperRow, paperRows } from './paper';

/** A receipt, a payment slip or another tax document, as the screen, the guest's page and the printer all show it. */
export interface SalesPaper {
  seller: string;
  details: (string | null)[];
  /** Null for a plain receipt. */
  title: string | null;
  /** For its file. */
  name: string;
  /** An empty one is left out. */
  groups: PaperRow[][];
  note?: string | false;
  /** A printed copy has a line to sign on. */
  isSigned?: boolean;
}

/** As part of a page that includes `paperCss`. */
export const salesFragment = (paper: SalesPaper, language: Language, ending?: Html) =>
  html`<article class="paper">
    <header>
      <h2>${paper.seller}</h2>
      ${paper.details.map((detail) => detail && html`<p>${detail}</p>`)}
      ${paper.title && html`<h3>${paper.title}</h3>`}
    </header>
    ${paper.groups.map((rows) => rows.length > 0 && paperRows(rows))}
    <footer>
      ${paper.isSigned && html`<p class="signature">${translator(language)('tax.signatory')}</p>`}
      <p>${paper.note || translator(language)('receipt.thanks')}</p>
      ${ending}
    </footer>
  </article>`;

/** As a page to print on a roll or to share. */
export const salesHtml = (paper: SalesPaper, language: Language, ending?: Html) =>
  paperPage({ title: paper.name, language, size: 'slip', body: salesFragment(paper, language, ending) });
