import { buffer } from 'node:stream/consumers';
import { accountRows, exportMedia, formatMoney, formatMonth, translator } from '@keystand/shared';
import { tableFile } from '../../shared/exports';
import { composeMail } from '../../shared/mail-layout';
import type { Mail } from '../../shared/ports/mailer';
import type { Copy } from './copies.service';
import { statementFileName, statementTable } from './statement-table';

/** One that is sent again also says how the account stands by now. */
export async function statementLetter({ statement, seller, language }: Copy, to: string): Promise<Mail> {
  const { tenantName, totalMinor, issued, url } = statement;
  const t = translator(language);
  const money = (amountMinor: number) => formatMoney(amountMinor, seller.currency, language);
  const month = formatMonth(statement.month, language);
  const subject = t('statements.letter.subject', { seller: seller.name, month });
  const account =
    issued && issued.owedMinor !== Math.abs(totalMinor) ? accountRows(totalMinor, issued, t) : [];
  const mail = composeMail({
    to,
    language,
    subject: issued?.number ? `${subject} (${issued.number})` : subject,
    title: t('statements.letter.title', { month }),
    body: [
      t('statements.letter.body', { tenant: tenantName, site: seller.siteName, amount: money(totalMinor) }),
      ...account.map(({ label, amountMinor }) => `${label}: ${money(amountMinor)}.`),
    ].join(' '),
    focus: { label: t('statements.letter.open'), url: url ?? '' },
    footnotes: [
      ...(issued?.number && issued.owedMinor > 0
        ? [t('statements.letter.quote', { number: issued.number })]
        : []),
      t('statements.letter.attached'),
    ],
  });
  const content = await buffer(tableFile(statementTable(statement, seller.currency, language), 'xlsx'));
  const filename = `${statementFileName(statement)}.xlsx`;
  return { ...mail, attachments: [{ filename, content, contentType: exportMedia.xlsx }] };
}
