import type { reviewEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { closeFlags, countOpenFlags, listFlags } from './review.service';

export const list: Handler<typeof reviewEndpoints.list> = ({ user, query }, context) =>
  listFlags(context, user, query);

export const count: Handler<typeof reviewEndpoints.count> = ({ user }, context) =>
  countOpenFlags(context, user);

export const close: Handler<typeof reviewEndpoints.close> = async ({ user, params, body }, context) =>
  (await closeFlags(context, user, [params.id], body.note))[0];

export const closeSeveral: Handler<typeof reviewEndpoints.closeSeveral> = ({ user, body }, context) =>
  closeFlags(context, user, body.ids, body.note);
