import { shareTextFile } from './print';

/** Reading a reply as text drops its byte-order mark, without which Excel garbles accents. */
export const shareCsv = (name: string, csv: string) =>
  shareTextFile(`${name}.csv`, csv.replace(/^\uFEFF?/, '\uFEFF'), 'text/csv');
