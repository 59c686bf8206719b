import {
  customerName,
  describeCar,
  formatMoment,
  formatMoney,
  html,
  paperPage,
  paperRows,
  type ReceiptFacts,
  receiptRows,
  translator,
  type VehicleDetail,
} from '@keystand/shared';
import { eventArrival, eventAuthor, eventText, timelineOf } from '@/features/vehicle/event-text';
import { joined } from '@/lib/joined';
import { captionPhotos } from './captions';

const css = `
.paper header,.paper footer{text-align:left}
.paper h1{font-size:26px}
.paper h2{margin:18px 0 6px;break-after:avoid}
.paper dl{columns:2;column-gap:32px;border-top-style:solid}
.paper dl div,tr,figure{break-inside:avoid}
p,td{white-space:pre-line}
table{width:100%;border-collapse:collapse;border-top:1px solid}
th,td{padding:5px 12px 5px 0;border-bottom:1px dotted;text-align:left;vertical-align:top}
td:first-child{white-space:nowrap}
td:last-child{width:22%}
figure{display:inline-block;box-sizing:border-box;width:50%;margin:0;padding:0 8px 12px 0;vertical-align:top}
img{display:block;max-width:100%;max-height:70mm}
.paper footer{margin-top:12px;font-size:12px}`;

interface CustodyFacts extends Pick<ReceiptFacts, 'organisation' | 'site' | 'language' | 'locale'> {
  vehicle: VehicleDetail;
  /** Each photo's data URL, by its address. */
  images: Record<string, string>;
  printedAt: string;
}

export function custodyReportHtml(facts: CustodyFacts) {
  const { vehicle, organisation, site, language, locale, images } = facts;
  const t = translator(language);
  const money = (amountMinor: number) => formatMoney(amountMinor, organisation.currency, locale);
  const dateTime = (moment: string) => formatMoment(moment, site.timezone, locale);
  // With no documents, the charge is as it stands now.
  const { charge, payment } = receiptRows({ ...facts, ledger: vehicle.ledger, documents: [] });
  const photos = captionPhotos(vehicle, t, dateTime);
  const identity = [
    { label: t('claim.token'), value: vehicle.token },
    { label: t('claim.plate'), value: vehicle.plate },
    { label: t('evidence.report.vehicle'), value: describeCar(vehicle, t) },
    {
      label: t(`terms.customerType.${vehicle.customerType}`),
      value: joined([customerName(vehicle), vehicle.employeeCode, vehicle.employeeCompany]),
    },
    {
      label: t('noToken.collectedBy'),
      value: vehicle.events.findLast(({ detail }) => detail.collector)?.detail.collector ?? '',
    },
    { label: t('evidence.report.stage'), value: t(`terms.state.${vehicle.state}`) },
  ];

  const body = html`
    <header>
      <h1>${t('evidence.report.title')}</h1>
      <p>${organisation.name} · ${site.name}</p>
    </header>
    ${paperRows(identity.filter(({ value }) => value))}
    ${
      vehicle.conditionNote &&
      html`<h2>${t('claim.conditionNote')}</h2>
        <p>${vehicle.conditionNote}</p>`
    }
    <h2>${t('evidence.report.custody')}</h2>
    <table>
      <thead>
        <tr>
          <th>${t('evidence.report.time')}</th>
          <th>${t('evidence.report.event')}</th>
          <th>${t('evidence.report.by')}</th>
        </tr>
      </thead>
      ${timelineOf(vehicle).map(
        (event) =>
          html`<tr>
            <td>${dateTime(event.at)}</td>
            <td>${joined([eventText(event, vehicle, t, money), eventArrival(event, t, dateTime)])}</td>
            <td>${eventAuthor(event, vehicle, t)}</td>
          </tr>`,
      )}
    </table>
    <h2>${t('evidence.report.payment')}</h2>
    ${vehicle.handedOverAt ? paperRows([...charge, ...payment]) : html`<p>${t('evidence.report.unsettled')}</p>`}
    ${!vehicle.handedOverAt && payment.length > 0 && paperRows(payment)}
    <h2>${t('evidence.title')}</h2>
    ${photos.length === 0 && html`<p>${t('evidence.none')}</p>`}
    ${photos.map(
      ({ url, stage, byline }) =>
        html`<figure>
          <img src="${images[url]}" alt="${stage}" />
          <figcaption><b>${stage}</b> · ${byline?.replace('\n', ' · ')}</figcaption>
        </figure>`,
    )}
    <footer>${t('evidence.report.note', { time: dateTime(facts.printedAt), zone: site.timezone })}</footer>
  `;
  return paperPage({
    title: `${t('evidence.report.title')} ${vehicle.plate}`,
    language,
    size: 'sheet',
    body,
    css,
  });
}
