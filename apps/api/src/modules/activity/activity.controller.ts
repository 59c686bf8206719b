import type { activityEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { listActivity } from './activity.service';

export const list: Handler<typeof activityEndpoints.list> = ({ user, query }, context) =>
  listActivity(context, user, query);
