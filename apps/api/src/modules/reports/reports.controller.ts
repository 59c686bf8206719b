import { type reportEndpoints, translator } from '@keystand/shared';
import { sendTable } from '../../shared/exports';
import { hangUpSignal } from '../../shared/http/hang-up';
import type { Handler } from '../../shared/http/route';
import { listCashiers } from './cashiers.service';
import { reportExport, siteTimes } from './report-export';
import { buildReport, findReportSites } from './reports.service';

export const summary: Handler<typeof reportEndpoints.summary> = ({ user, query, res }, context) =>
  buildReport(context, user, query, hangUpSignal(res));

export const cashiers: Handler<typeof reportEndpoints.cashiers> = ({ user, query, res }, context) =>
  listCashiers(context, user, query, hangUpSignal(res));

export const exportFile: Handler<typeof reportEndpoints.export> = async (
  { user, query, language, res },
  context,
) => {
  const signal = hangUpSignal(res);
  const report = await buildReport(context, user, query, signal);
  const compared = await listCashiers(context, user, query, signal);
  const { sites } = await findReportSites(context, user, query);
  const shown = sites.filter(({ id }) => report.sites.some(({ siteId }) => siteId === id));
  const table = reportExport(report, compared, siteTimes(context.clock.now(), shown), translator(language));
  await sendTable(res, `report-${query.from}-${query.to}`, query.format, table);
};
