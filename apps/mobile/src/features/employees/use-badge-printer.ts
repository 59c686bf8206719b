import { type Employee, Html, html, paperPage } from '@keystand/shared';
import { toString as renderQrCode } from 'qrcode';
import { useTranslation } from '@/lib/i18n';
import { printHtml } from '@/lib/print';
import { useProfile } from '@/lib/session';
import { useFormat } from '@/lib/use-format';

/** Each badge is the size of a bank card, so it fits any holder. Eight fit a sheet of A4 or Letter. */
const css = `
main{font-size:0;width:176mm;margin:0 auto}
article{display:inline-flex;vertical-align:top;align-items:center;gap:2mm;box-sizing:border-box;width:85.6mm;height:54mm;
  margin:1mm;padding:2mm 3mm 2mm 1mm;border:1px dashed;border-radius:3mm;overflow:hidden;break-inside:avoid;font-size:12px}
svg{flex:none;width:38mm;height:38mm}
.paper article h2{margin:2mm 0;font-size:17px;line-height:1.2;-webkit-line-clamp:3}
article h2,article p{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden}
.issuer{font-size:9px;letter-spacing:.08em;text-transform:uppercase}`;

/** Prints a sheet of badges to cut out. */
export function useBadgePrinter() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { organisation } = useProfile();

  const badge = async ({ name, company, employeeCode, qrPayload }: Employee) =>
    html`<article>
      ${new Html(await renderQrCode(qrPayload, { type: 'svg' }))}
      <div>
        <p class="issuer">${organisation.name}</p>
        <h2 dir="auto">${name}</h2>
        <p dir="auto">${company}</p>
        <p>${employeeCode}</p>
      </div>
    </article>`;

  return async (employees: Employee[]) => {
    const body = html`<main>${await Promise.all(employees.map(badge))}</main>`;
    await printHtml(paperPage({ title: t('admin.badges.sheet'), language, size: 'sheet', body, css }));
  };
}
