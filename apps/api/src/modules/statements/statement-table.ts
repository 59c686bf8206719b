import {
  type Language,
  lineWords,
  searchKey,
  type StatementLine,
  type TenantStatement,
  translator,
  inSlices,
} from '@keystand/shared';
import { type Cell, cells, type Table } from '../../shared/exports';
import { PLATE_ENDING } from '../reception/reception.service';

const ROWS_AT_ONCE = 500;

/** A tenant sees as little of a visitor's plate as its reception does. */
export const plateEnding = ({ plate }: StatementLine) =>
  [...searchKey(plate ?? '')].slice(-PLATE_ENDING).join('');

export const statementFileName = ({ month, issued }: TenantStatement) =>
  ['statement', month, ...(issued?.number?.split('/') ?? [])].join('-');

export function statementTable({ lines }: TenantStatement, currency: string, language: Language): Table {
  const t = translator(language);
  const words = lineWords(t, language);
  const columns: [heading: string, cell: (line: StatementLine) => Cell][] = [
    [t('tax.date'), ({ localTime }) => cells.moment(localTime)],
    [t('statements.column.item'), words.title],
    [t('statements.column.name'), ({ name }) => name],
    [t('statements.column.token'), ({ token }) => token],
    [t('statements.column.plate'), plateEnding],
    [t('statements.column.validator'), words.validator],
    [t('terms.charge.duration'), ({ minutes }) => minutes && cells.duration(minutes * 60)],
    [t('historyExport.currency'), () => currency],
    [t('tax.register.rate'), ({ ratePct }) => ratePct],
    [t('terms.charge.fee'), ({ feeMinor }) => cells.money(feeMinor, currency)],
    [t('terms.charge.tax'), ({ taxMinor }) => cells.money(taxMinor, currency)],
    [t('terms.charge.total'), ({ totalMinor }) => cells.money(totalMinor, currency)],
  ];
  function* batches() {
    yield [columns.map(([heading]) => cells.heading(heading))];
    for (const some of inSlices(lines, ROWS_AT_ONCE))
      yield some.map((line) => columns.map(([, cell]) => cell(line)));
  }
  return { title: t('statements.statement'), batches: batches() };
}
