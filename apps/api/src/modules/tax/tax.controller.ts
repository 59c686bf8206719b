import { type taxEndpoints, translator } from '@keystand/shared';
import { requireSite } from '../../shared/access';
import { sendTable } from '../../shared/exports';
import type { Handler } from '../../shared/http/route';
import { inReportTurns } from '../../shared/http/turns';
import { originOf } from '../vehicles/origin';
import { nameBuyer } from './buyer.service';
import { registerRows } from './register.service';

export const putBuyer: Handler<typeof taxEndpoints.nameBuyer> = async (request, context) =>
  nameBuyer(
    context,
    await originOf(request, context),
    request.params.id,
    request.body,
    translator(request.language),
  );

export const exportRegister: Handler<typeof taxEndpoints.register> = async (
  { user, query, language, res },
  context,
) => {
  const { siteId, from, to, format } = query;
  if (siteId) requireSite(user, siteId);
  const t = translator(language);
  const rows = registerRows(context, user.orgId, siteId ? [siteId] : user.orgSiteIds, query, t);
  await sendTable(res, `tax-register-${from}-${to}`, format, {
    title: t('tax.register.title'),
    batches: inReportTurns(user.orgId, rows),
  });
};
