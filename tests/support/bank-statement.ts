import { bankStatementFindings, decimalAmount } from '@keystand/shared';
import { dataOf } from './client';

/** A bank's CSV, from `[day, text, amountMinor, reference?]` rows. An amount below zero is a withdrawal. */
export function statementOf(rows, currency = 'INR') {
  const lines = rows.map(([day, text, amountMinor, reference = '']) => {
    const amount = decimalAmount(Math.abs(amountMinor), currency);
    return [
      day.split('-').reverse().join('/'),
      text,
      reference,
      ...(amountMinor < 0 ? [amount, ''] : ['', amount]),
    ];
  });
  return ['Date,Narration,Chq./Ref.No.,Withdrawal Amt.,Deposit Amt.', ...lines].join('\n');
}

export const previewStatement = (manager, file, chosen = {}) =>
  dataOf(
    manager.post('/bank/statements/preview').field(chosen).attach('file', Buffer.from(file), 'statement'),
  );

/** Sends what a preview found, as the app does. `accepted` has the row numbers of suggestions. */
export async function applyPreview(manager, preview, { accepted = [], siteIds = undefined } = {}) {
  const { requests } = bankStatementFindings(preview, new Set(accepted), siteIds);
  for (const body of requests) await dataOf(manager.post('/bank/statements', body));
  return preview;
}

export const uploadStatement = async (manager, file, choices = {}) =>
  applyPreview(manager, await previewStatement(manager, file), choices);
