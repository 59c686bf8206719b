import { coverText, formatMoment, formatMoney, html, type ReceptionView, searchKey } from '@keystand/shared';
import type { Page } from '../../shared/page/frame';
import type { Reader } from '../../shared/page/reader';
import { type Month, PLATE_ENDING, type Reception } from './reception.service';

interface Words extends Reader {
  money: (amountMinor: number) => string;
  path: string;
}

export const receptionCss = `
#status .card{font-weight:600}
.visit{padding-top:12px;border-top:1px solid var(--line)}
.visit .split{align-items:start}
.visit .split>:first-child{flex:1 1 min-content;min-width:0;overflow-wrap:break-word}
.visit .split>:last-child{white-space:nowrap}
summary,nav a{display:flex;align-items:center;width:fit-content;min-height:44px;color:var(--link);font-size:16px;font-weight:600;cursor:pointer}
details:not([open]){margin-bottom:-12px}`;

function formCard({ visitorCover }: Reception, view: ReceptionView, { t, money, path }: Words) {
  if (!visitorCover) return html`<p class="card muted">${t('reception.coversNothing')}</p>`;
  const field = (name: 'token' | 'plate') =>
    html`<label>
      ${t(`reception.${name}`)}
      <input
        name="${name}"
        value="${view.answer !== 'validated' && view[name]}"
        required
        maxlength="20"
        autocomplete="off"
        autocapitalize="characters"
        spellcheck="false"
      />
    </label>`;
  return html`<form class="card" method="post" action="${path}">
    ${[field('token'), field('plate')]}
    <button>${t('reception.validate')}</button>
    <p class="muted">${t('reception.covers', { cover: coverText(visitorCover, t, money) })}</p>
  </form>`;
}

function visitRow(
  { stay, timezone, amountMinor, query }: Month['visits'][number],
  { t, money, locale, path }: Words,
) {
  const { id, token, plate, visitorName, validation, handedOverAt } = stay;
  const ending = [...searchKey(plate)].slice(-PLATE_ENDING).join('');
  const story = [
    formatMoment(validation.at, timezone, locale, 'dayAndTime'),
    t(validation.by === 'desk' ? 'reception.by.desk' : 'reception.by.reception'),
    !handedOverAt && t('reception.here'),
  ];
  const queryForm = html`<details>
    <summary>${t('reception.query')}</summary>
    <form method="post" action="${path}/queries">
      <input type="hidden" name="vehicleId" value="${id}" />
      <label>${t('reception.note')}<input name="note" maxlength="300" autocomplete="off" /></label>
      <button class="quiet">${t('reception.send')}</button>
    </form>
  </details>`;
  return html`<article class="visit">
    <p class="split"><b dir="auto">${visitorName}</b> <b>${money(amountMinor)}</b></p>
    <p class="muted">${t('reception.car', { token, ending })}</p>
    <p class="muted">${story.filter(Boolean).join(' · ')}</p>
    ${query ? html`<p class="problem">${t(query.closedAt ? 'reception.queryClosed' : 'reception.queryOpen')}</p>` : queryForm}
  </article>`;
}

function totalCard({ monthlyLimitMinor }: Reception, month: Month, { t, money }: Words) {
  const line = (label: string, amountMinor: number) =>
    html`<p class="split muted"><span>${label}</span> <span>${money(amountMinor)}</span></p>`;
  return html`<div class="card">
    <h2 class="split">
      ${t('reception.month')} <span class="amount">${money(month.billedMinor + month.onSiteMinor)}</span>
    </h2>
    <div>
      ${[
        line(t('reception.billed', { count: month.billedCount }), month.billedMinor),
        line(t('reception.onSite', { count: month.onSiteCount }), month.onSiteMinor),
        monthlyLimitMinor !== null && line(t('reception.limit'), monthlyLimitMinor),
      ]}
      <p class="muted">${t('reception.withTax')}</p>
    </div>
  </div>`;
}

function listCard({ visits, hasMore }: Month, page: number, words: Words) {
  const { t, path } = words;
  const link = (to: number, label: string) => html`<a href="${path}?page=${to}">${label}</a>`;
  const links = [
    page > 1 && link(page - 1, t('reception.newer')),
    hasMore && link(page + 1, t('reception.older')),
  ];
  return html`<div class="card">
    <h2 class="overline">${t('reception.visitors')}</h2>
    ${visits.length === 0 && html`<p class="muted">${t('reception.empty')}</p>`}
    ${visits.map((visit) => visitRow(visit, words))}
    ${links.some(Boolean) && html`<nav class="split">${links}</nav>`}
  </div>`;
}

/** It shows the tenant's own visitors alone, and of each only enough to recognise them. */
export function receptionPage(tenant: Reception, month: Month, view: ReceptionView, reader: Reader): Page {
  const { t, locale, language } = reader;
  const { name, organisation, linkSecret } = tenant;
  const { answer, token = '' } = view;
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  const words = { ...reader, money, path: `/r/${linkSecret}` };
  const tone = answer === 'validated' || answer === 'queried' ? 'good' : 'problem';
  return {
    language,
    title: `${t('reception.title')} · ${name}`,
    live: true,
    css: receptionCss,
    sections: {
      identity: html`<p class="muted">${t('reception.title')} · ${organisation.name}</p>
        <h1 class="title" dir="auto">${name}</h1>`,
      status:
        answer &&
        html`<p class="card ${tone}" role="status">
          ${t(`reception.answer.${answer}`, { token: searchKey(token) })}
        </p>`,
      validate: formCard(tenant, view, words),
      total: totalCard(tenant, month, words),
      visitors: listCard(month, view.page, words),
    },
  };
}
