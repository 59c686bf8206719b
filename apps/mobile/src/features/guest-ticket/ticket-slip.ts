import {
  formatMoment,
  Html,
  html,
  paperPage,
  paperRows,
  type ReceiptFacts,
  type Site,
  translator,
} from '@keystand/shared';
import { toString as renderQrCode } from 'qrcode';

const css = `
.token{font-size:48px;font-weight:700;line-height:1.1}
svg{display:block;width:52mm;max-width:100%;margin:0 auto}`;

/** The paper ticket that the guest keeps. */
export async function ticketSlipHtml(
  url: string,
  {
    vehicle,
    organisation,
    site,
    language,
    locale,
  }: Omit<ReceiptFacts, 'ledger' | 'documents'> & { site: Site },
) {
  const t = translator(language);
  const code = new Html(await renderQrCode(url, { type: 'svg', margin: 2 }));
  const body = html`
    <header>
      <h1>${organisation.name}</h1>
      <p>${site.name} · ${t('guest.title')}</p>
      <p class="token">${vehicle.token}</p>
      ${site.pickupPoint && html`<p>${t('guest.pickup', { place: site.pickupPoint })}</p>`}
    </header>
    ${paperRows([
      { label: t('claim.plate'), value: vehicle.plate },
      { label: t('receipt.in'), value: formatMoment(vehicle.claimedAt, site.timezone, locale) },
    ])}
    <footer>${code}${t('guest.sheet.printed')}</footer>
  `;
  return paperPage({ title: `${t('guest.title')} ${vehicle.token}`, language, size: 'slip', body, css });
}
