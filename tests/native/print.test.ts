import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printHtml, shareFile, shareHtmlAsPdf } from '@/lib/print';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test('a file is shared under a name that a path can hold, and replaces the one before it', async () => {
  for (const text of ['old', 'token,plate'])
    await shareFile('History ../Torre Ñ.csv', new TextEncoder().encode(text).buffer, 'text/csv');

  expect(decodeURI(lastShared().uri)).toBe(`${Paths.cache.uri}History-..-Torre-Ñ.csv`);
  expect(await lastShared().text()).toBe('token,plate');
});

test('a PDF is shared under the name asked for, not the printer’s random one', async () => {
  const printed = new File(Paths.cache, '8f1c.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });

  await shareHtmlAsPdf('<p>Paid</p>', 'Receipt 12');
  expect(lastShared().name).toBe('Receipt-12.pdf');
  expect(await lastShared().text()).toBe('%PDF');
});

test('paper and PDFs are given margins, without which iOS prints to the edge', async () => {
  const printed = new File(Paths.cache, '27be.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await printHtml('<p>Paid</p>');
  await shareHtmlAsPdf('<p>Paid</p>', 'Receipt 12');

  const margins = { top: 36, right: 36, bottom: 36, left: 36 };
  expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>Paid</p>', margins });
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>Paid</p>', margins });
});

test('a slip is laid out for an 80 mm roll, where iOS would take US Letter', async () => {
  const printed = new File(Paths.cache, '5d03.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await printHtml('<p>Paid</p>', 'slip');
  await shareHtmlAsPdf('<p>Paid</p>', 'Receipt R1/27/00012', 'slip');

  const roll = { html: '<p>Paid</p>', width: 227, margins: { top: 11, right: 11, bottom: 11, left: 11 } };
  expect(printAsync).toHaveBeenLastCalledWith(roll);
  expect(printToFileAsync).toHaveBeenLastCalledWith(roll);
  expect(lastShared().name).toBe('Receipt-R1-27-00012.pdf');
});

test('closing the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printHtml('<p>Paid</p>')).resolves.toBeUndefined();

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printHtml('<p>Paid</p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
