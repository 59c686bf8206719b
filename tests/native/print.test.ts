import { codedError, dialogs, handed } from './support/documents';
import { printHtml, shareFile, shareHtmlAsPdf } from '@/lib/print';

test('a file is shared under a name that a path can hold, and replaces the one before it', async () => {
  for (const text of ['old', 'token,plate'])
    await shareFile('History ../Torre Ñ.csv', new TextEncoder().encode(text).buffer, 'text/csv');

  expect(handed.files.map(({ name, bytes }) => [name, bytes.toString()])).toEqual([
    ['History-..-Torre-Ñ.csv', 'old'],
    ['History-..-Torre-Ñ.csv', 'token,plate'],
  ]);
});

test('a sheet and its PDF are given margins, without which iOS prints to the edge', async () => {
  await printHtml('<p>Paid</p>');
  await shareHtmlAsPdf('<p>Paid</p>', 'Statement 12');

  const sheet = { html: '<p>Paid</p>', margins: { top: 36, right: 36, bottom: 36, left: 36 } };
  expect([handed.printed, handed.pdfs]).toEqual([[sheet], [sheet]]);
});

test('closing the print dialog is no failure', async () => {
  dialogs.print.mockRejectedValueOnce(codedError('ERR_PRINT_INCOMPLETE'));
  await expect(printHtml('<p>Paid</p>')).resolves.toBeUndefined();
});
