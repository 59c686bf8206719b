import { flagKinds, Refusal, type ReviewFilter } from '@keystand/shared';
import { In, IsNull } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { toPage } from '../../shared/paging';
import { countOpenFlagsByKind, findReviewItem, findReviewItems } from './review.repository';

const PAGE_SIZE = 30;

export async function listFlags({ db }: Context, user: Requester, filter: ReviewFilter) {
  const rows = await findReviewItems(db.manager, user.orgSiteIds, filter, PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, ({ at, closedAt }) => closedAt ?? at);
}

export async function countOpenFlags({ db }: Context, user: Requester) {
  const kinds = await countOpenFlagsByKind(db.manager, user.orgSiteIds);
  kinds.sort((a, b) => flagKinds.indexOf(a.kind) - flagKinds.indexOf(b.kind));
  return { open: kinds.reduce((sum, { open }) => sum + open, 0), kinds };
}

export async function closeFlag({ db, clock }: Context, user: Requester, id: string, closingNote: string) {
  await db.manager.update(
    FlagEntity,
    { id, siteId: In(user.orgSiteIds), closedAt: IsNull() },
    { closedAt: clock.now(), closedBy: user.id, closingNote },
  );
  const item = await findReviewItem(db.manager, user.orgSiteIds, id);
  if (!item) throw new Refusal('not_found');
  return item;
}
