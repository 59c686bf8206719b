import { defineMessages } from '../define-messages';

export const exporting = defineMessages({
  en: {
    title: 'Export',
    format: { xlsx: 'Excel workbook', csv: 'CSV' },
    hint: {
      xlsx: 'For any spreadsheet. Amounts add up, and tokens keep their zeros.',
      csv: 'Plain text, for other programs.',
    },
  },
  es: {
    title: 'Exportar',
    format: { xlsx: 'Libro de Excel', csv: 'CSV' },
    hint: {
      xlsx: 'Para cualquier hoja de cálculo. Los importes se suman y las fichas conservan sus ceros.',
      csv: 'Texto sin formato, para otros programas.',
    },
  },
});
