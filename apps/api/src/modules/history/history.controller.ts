import { pipeline } from 'node:stream/promises';
import { type historyEndpoints, translator } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { inReportTurns } from '../../shared/http/turns';
import { historyCsv } from './history-export.service';
import { findHistorySite, listHistory } from './history.service';

export const list: Handler<typeof historyEndpoints.list> = async ({ user, query }, context) =>
  listHistory(context, user, query);

export const exportCsv: Handler<typeof historyEndpoints.export> = async (
  { user, query, language, res },
  context,
) => {
  const site = await findHistorySite(context, user, query.siteId);
  const batches = historyCsv(context, site, query, translator(language));
  await pipeline(inReportTurns(user.orgId, batches), res.attachment('history.csv'));
};
