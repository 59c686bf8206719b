import { createHash } from 'node:crypto';
import { html, Html, type Language, translator } from '@keystand/shared';
import { style } from './style';

/** Loads the page again every 5 s while it is in view, and swaps the sections that have changed. */
const script = `
const stale = document.getElementById('stale');
async function refresh() {
  if (document.hidden || !document.querySelector('main.live')) return;
  try {
    const reply = await fetch(location.href, { signal: AbortSignal.timeout(10000) });
    const next = new DOMParser().parseFromString(await reply.text(), 'text/html');
    for (const section of document.querySelectorAll('section')) {
      const { innerHTML } = next.getElementById(section.id);
      if (section.innerHTML !== innerHTML) section.innerHTML = innerHTML;
    }
    document.title = next.title;
    document.querySelector('main').className = next.querySelector('main').className;
    stale.hidden = true;
  } catch {
    stale.hidden = false;
  }
}
setInterval(refresh, 5000);
document.addEventListener('visibilitychange', refresh);
addEventListener('online', refresh);`;

const allowed = (source: string) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;

/** The link is the guest's only credential, so it is kept from referrers, indexes and frames. */
export const pageHeaders = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src ${allowed(style)}`,
    `script-src ${allowed(script)}`,
    'font-src data:',
    'img-src data:',
    "connect-src 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

interface Page {
  language: Language;
  title: string;
  /** There is more to come, so the page keeps itself up to date. */
  live: boolean;
  identity?: Html;
  status: Html;
  money?: Html;
}

export const frame = ({ language, title, live, identity, status, money }: Page) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${title} · Keystand</title>
        <link rel="icon" href="data:," />
        ${new Html(`<style>${style}</style>`)}
      </head>
      <body>
        <main class="${live && 'live'}">
          <p class="brand">key<span>stand</span></p>
          <p id="stale" role="alert" hidden>${translator(language)('guest.stale')}</p>
          <section id="identity">${identity}</section>
          <section id="status" aria-live="polite">${status}</section>
          <section id="money">${money}</section>
        </main>
        ${new Html(`<script>${script}</script>`)}
      </body>
    </html>`.markup;
