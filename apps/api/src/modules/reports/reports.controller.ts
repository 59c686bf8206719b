import { type reportEndpoints, translator } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { reportCsv } from './report-csv';
import { buildReport } from './reports.service';

export const summary: Handler<typeof reportEndpoints.summary> = ({ user, query }, context) =>
  buildReport(context, user, query);

export const exportCsv: Handler<typeof reportEndpoints.export> = async (
  { user, query, language, res },
  context,
) => {
  const csv = reportCsv(await buildReport(context, user, query), translator(language));
  res.attachment(`report-${query.from}-${query.to}.csv`).send(csv);
};
