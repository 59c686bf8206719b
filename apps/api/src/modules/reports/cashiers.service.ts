import {
  compareCashiers,
  floatChange,
  judgeCount,
  type ReportFilter,
  type SiteCashiers,
} from '@keystand/shared';
import { longRead } from '../../database/long-read';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { reportTurn } from '../../shared/http/turns';
import { readCashierRows } from './cashiers.repository';
import { findReportSites } from './reports.service';

/** Sites have other guests and prices, so cashiers are compared only within each. */
export async function listCashiers(
  context: Context,
  user: Requester,
  filter: ReportFilter,
  signal: AbortSignal,
): Promise<SiteCashiers[]> {
  const { sites, siteIds } = await findReportSites(context, user, filter);
  const { tallies, cashUps } = await reportTurn(user.orgId, () =>
    longRead(context.db, signal, (manager) => readCashierRows(manager, siteIds, filter)),
  );
  const withCashUps = ({ siteId, ...tally }: (typeof tallies)[number]) => ({
    ...tally,
    cashUps: cashUps
      .filter((cashUp) => cashUp.siteId === siteId && cashUp.userId === tally.userId)
      .map((cashUp) => ({
        id: cashUp.id,
        closedAt: cashUp.closedAt,
        differenceMinor: judgeCount(cashUp).differenceMinor,
        floatChangeMinor: floatChange(cashUp),
      })),
  });
  return sites
    .map(({ id, name, timezone }) => ({
      siteId: id,
      name,
      timezone,
      cashiers: compareCashiers(tallies.filter(({ siteId }) => siteId === id).map(withCashUps)),
    }))
    .filter(({ cashiers }) => cashiers.length > 1);
}
