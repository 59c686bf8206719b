import { flagKinds, Refusal, type ReviewFilter, type ReviewItem } from '@keystand/shared';
import { In, IsNull } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { toPage } from '../../shared/paging';
import {
  countOpenFlagsByKind,
  findAwaitedPayments,
  findReviewItems,
  findReviewItemsById,
} from './review.repository';

const PAGE_SIZE = 30;

export async function listFlags({ db }: Context, user: Requester, filter: ReviewFilter) {
  const rows = await findReviewItems(db.manager, user, filter, PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, ({ at, closedAt }) => closedAt ?? at);
}

export async function countOpenFlags({ db }: Context, user: Requester) {
  const kinds = await countOpenFlagsByKind(db.manager, user.orgSiteIds);
  kinds.sort((a, b) => flagKinds.indexOf(a.kind) - flagKinds.indexOf(b.kind));
  const awaiting = await findAwaitedPayments(db.manager, user.orgSiteIds);
  return { open: kinds.reduce((sum, { open }) => sum + open, 0), kinds, awaiting };
}

/** Closes all of them or, if one is for another manager, none. */
export async function closeFlags(
  { db, clock }: Context,
  user: Requester,
  ids: string[],
  closingNote: string,
): Promise<[ReviewItem, ...ReviewItem[]]> {
  const read = () => findReviewItemsById(db.manager, user, ids);
  if ((await read()).some(({ forAnotherManager }) => forAnotherManager)) throw new Refusal('own_item');
  await db.manager.update(
    FlagEntity,
    { id: In(ids), siteId: In(user.orgSiteIds), closedAt: IsNull() },
    { closedAt: clock.now(), closedBy: user.id, closingNote },
  );
  const [first, ...rest] = await read();
  if (!first) throw new Refusal('not_found');
  return [first, ...rest];
}
