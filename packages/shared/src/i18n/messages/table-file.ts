import { defineMessages } from '../define-messages';

export const tableFile = defineMessages({
  en: {
    choose: 'Choose file',
    chooseAnother: 'Choose another file',
    columns: 'Columns',
    sheet: 'Sheet',
    hasHeadings: 'Row {{row}} holds the column names',
    column: 'Column {{number}}',
    noColumn: 'None',
    rowNumber: 'Row {{row}}',
    notUtf8: 'This file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or as .xlsx',
    pdf: 'A PDF cannot be read. Download the same thing as CSV or Excel',
    locked: 'This workbook has a password. Open it and save a copy without one',
    unreadable: 'This file cannot be read as a workbook. Save it again as .xlsx or as “CSV UTF-8”',
    tooLarge:
      'This file is too large. It can have {{rows, number}} rows and {{megabytes}} MB: split it, or delete the columns and sheets that you do not need',
    tooWide: 'This file has more than {{columns, number}} columns. Delete those that you do not need',
    empty: 'This file has no rows to read',
    openQuote: 'Row {{row}} opens a quotation mark and does not close it. Fix that row and try again',
    extraCells:
      'It has more cells than there are columns. Put quotation marks around a value that holds the separator',
  },
  es: {
    choose: 'Elegir archivo',
    chooseAnother: 'Elegir otro archivo',
    columns: 'Columnas',
    sheet: 'Hoja',
    hasHeadings: 'La fila {{row}} tiene los nombres de las columnas',
    column: 'Columna {{number}}',
    noColumn: 'Ninguna',
    rowNumber: 'Fila {{row}}',
    notUtf8: 'El archivo no es texto UTF-8. En tu hoja de cálculo, guárdalo como «CSV UTF-8» o como .xlsx',
    pdf: 'Un PDF no se puede leer. Descarga lo mismo en CSV o Excel',
    locked: 'El libro tiene contraseña. Ábrelo y guarda una copia sin ella',
    unreadable: 'El archivo no se puede leer como libro. Guárdalo de nuevo como .xlsx o como «CSV UTF-8»',
    tooLarge:
      'El archivo es demasiado grande. Admite {{rows, number}} filas y {{megabytes}} MB: divídelo o borra las columnas y hojas que no necesites',
    tooWide: 'El archivo tiene más de {{columns, number}} columnas. Borra las que no necesites',
    empty: 'El archivo no tiene filas que leer',
    openQuote: 'La fila {{row}} abre unas comillas y no las cierra. Corrígela e inténtalo de nuevo',
    extraCells: 'Tiene más celdas que columnas. Pon entre comillas el valor que contenga el separador',
  },
});
