import type { reviewEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { closeFlag, countOpenFlags, listFlags } from './review.service';

export const list: Handler<typeof reviewEndpoints.list> = ({ user, query }, context) =>
  listFlags(context, user, query);

export const count: Handler<typeof reviewEndpoints.count> = ({ user }, context) =>
  countOpenFlags(context, user);

export const close: Handler<typeof reviewEndpoints.close> = ({ user, params, body }, context) =>
  closeFlag(context, user, params.id, body.note);
