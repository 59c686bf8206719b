import { type BankStatementPreview, type Language, transferKey, translator } from '@keystand/shared';
import { type LookUp, serveUpload } from '../../../shared/tables/serve-upload';
import { type Books, findingsOf } from './findings';
import { readStatement, type StatementFile } from './read-statement';
import type { Candidate, Sought } from './statement.repository';

export type StatementUpload = StatementFile & Books & { language: Language };

serveUpload(
  async (upload: StatementUpload, lookUp: LookUp<Sought, Candidate>): Promise<BankStatementPreview> => {
    const { entries, ...reading } = readStatement(upload, translator(upload.language));
    const days = entries.map(({ day }) => day).sort();
    const period = { from: days[0] ?? upload.lastDay, to: days.at(-1) ?? upload.lastDay };
    const sought = {
      ...period,
      codes: entries.flatMap(({ codes }) => codes),
      transferKeys: entries.flatMap(({ bankRef }) => (bankRef ? transferKey(bankRef) : [])),
    };
    const isRead = entries.length > 0;
    const candidates = isRead ? await lookUp(sought) : [];
    return { ...reading, period: isRead ? period : null, ...findingsOf(entries, candidates, period, upload) };
  },
);
