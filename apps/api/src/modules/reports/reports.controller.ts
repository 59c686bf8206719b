import { type reportEndpoints, translator } from '@keystand/shared';
import { sendTable } from '../../shared/exports';
import { hangUpSignal } from '../../shared/http/hang-up';
import type { Handler } from '../../shared/http/route';
import { reportExport } from './report-export';
import { buildReport } from './reports.service';

export const summary: Handler<typeof reportEndpoints.summary> = ({ user, query, res }, context) =>
  buildReport(context, user, query, hangUpSignal(res));

export const exportFile: Handler<typeof reportEndpoints.export> = async (
  { user, query, language, res },
  context,
) => {
  const report = await buildReport(context, user, query, hangUpSignal(res));
  const table = reportExport(report, context.clock.now(), translator(language));
  await sendTable(res, `report-${query.from}-${query.to}`, query.format, table);
};
