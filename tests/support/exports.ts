import { readFile } from 'node:fs/promises';
import { read, utils } from '@e965/xlsx';

/** A workbook's sheets by name, as rows of values or, with `shown`, of the text that a spreadsheet shows. */
export function sheetsOf(bytes, { shown = false } = {}) {
  const sheets = Object.entries(read(bytes).Sheets);
  return Object.fromEntries(
    sheets.map(([name, sheet]) => [name, utils.sheet_to_json(sheet, { header: 1, raw: !shown })]),
  );
}

/** Exports what a browser's page shows, and gives the file. */
export async function exportFrom(page, format = 'CSV') {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: `Export as ${format}` }).click();
  const download = await started;
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
}
