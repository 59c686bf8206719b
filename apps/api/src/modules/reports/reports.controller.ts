import { type reportEndpoints, translator } from '@keystand/shared';
import { hangUpSignal } from '../../shared/http/hang-up';
import type { Handler } from '../../shared/http/route';
import { reportCsv } from './report-csv';
import { buildReport } from './reports.service';

export const summary: Handler<typeof reportEndpoints.summary> = ({ user, query, res }, context) =>
  buildReport(context, user, query, hangUpSignal(res));

export const exportCsv: Handler<typeof reportEndpoints.export> = async (
  { user, query, language, res },
  context,
) => {
  const report = await buildReport(context, user, query, hangUpSignal(res));
  const csv = reportCsv(report, context.clock.now(), translator(language));
  res.attachment(`report-${query.from}-${query.to}.csv`).send(csv);
};
