import { type historyEndpoints, translator } from '@keystand/shared';
import { sendTable } from '../../shared/exports';
import { hangUpSignal } from '../../shared/http/hang-up';
import type { Handler } from '../../shared/http/route';
import { inReportTurns } from '../../shared/http/turns';
import { historyRows } from './history-export.service';
import { findHistorySite, listHistory } from './history.service';

export const list: Handler<typeof historyEndpoints.list> = async ({ user, query, res }, context) =>
  listHistory(context, user, query, hangUpSignal(res));

export const exportFile: Handler<typeof historyEndpoints.export> = async (
  { user, query, language, res },
  context,
) => {
  const site = await findHistorySite(context, user, query.siteId);
  const t = translator(language);
  const batches = inReportTurns(user.orgId, historyRows(context, site, query, t));
  await sendTable(res, 'history', query.format, { title: t('history.title'), batches });
};
