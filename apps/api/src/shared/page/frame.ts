import { createHash } from 'node:crypto';
import { html, Html, type Language, translator } from '@keystand/shared';
import type { Response } from 'express';
import { REFRESH_HEADER, script } from './script';
import { style } from './style';

/** A small page that needs no account: one document that loads nothing else. */
export interface Page {
  language: Language;
  title: string;
  status?: number;
  /** There is more to come, so the page keeps itself up to date. */
  live?: boolean;
  /** Its parts in order, by id. Screen readers announce changes to the one named `status`. */
  sections: Record<string, Html | false | null | undefined>;
  /** More styles. They are not escaped, so they must hold no user's text. */
  css?: string;
}

const allowed = (source: string) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

const policy = [
  "default-src 'none'",
  `script-src ${allowed(script)}`,
  'font-src data:',
  'img-src data:',
  "connect-src 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
  `style-src ${allowed(style)}`,
].join('; ');

const troubles = ['stale', 'unsent', 'dropped'] as const;

const frame = ({ language, title, live, sections, css = '' }: Page, isWhole: boolean) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${isWhole && new Html(`<style>${style}</style><style>${css}</style>`)}
      </head>
      <body>
        <main class="${live && 'live'}" data-keystand>
          ${troubles.map(
            (id) =>
              html`<p id="${id}" class="trouble" role="alert" hidden>
                ${translator(language)(`guest.${id}`)}
              </p>`,
          )}
          ${Object.entries(sections).map(
            ([id, part]) =>
              html`<section id="${id}" ${id === 'status' && 'aria-live=polite'}>${part}</section>`,
          )}
          <p class="brand">key<span>stand</span></p>
        </main>
        ${isWhole && new Html(`<script>${script}</script>`)}
      </body>
    </html>`.markup;

/** A page's link is its reader's only credential, so it is kept from referrers, indexes and frames. */
export function sendPage(res: Response, page: Page) {
  res.status(page.status ?? 200).set({
    'Content-Security-Policy': `${policy} ${allowed(page.css ?? '')}`,
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex',
  });
  res.send(frame(page, !res.req.get(REFRESH_HEADER)));
}

/** For a page that has only one thing to say, such as why its link does not work. */
export const messageCard = (title: string, hint: string) =>
  html`<div class="card">
    <h1 class="title">${title}</h1>
    <p class="muted">${hint}</p>
  </div>`;
