import { utils, write } from '@e965/xlsx';

/** A workbook's file, from each sheet's rows under its name. A cell may be SheetJS's `{ t, v, z }`. */
export function workbookOf(sheets, { bookType = 'xlsx', hiddenSheet = undefined, hiddenRows = [] } = {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(rows, { UTC: true });
    sheet['!rows'] = rows.map((_, index) => ({ hidden: hiddenRows.includes(index + 1) }));
    utils.book_append_sheet(book, sheet, name);
  }
  if (hiddenSheet) utils.book_set_sheet_visibility(book, hiddenSheet, 1);
  return write(book, { type: 'buffer', bookType });
}
