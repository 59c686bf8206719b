import { SiteEntity } from '../../database/entities/sites.entity';
import type { Context } from '../../shared/context';

export const payeeOf = async ({ db }: Context, siteId: string) =>
  (await db.manager.findOneByOrFail(SiteEntity, { id: siteId })).payee;
