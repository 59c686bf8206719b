import type { activityEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { listActivity, listSubjects } from './activity.service';

export const list: Handler<typeof activityEndpoints.list> = ({ user, query }, context) =>
  listActivity(context, user, query);

export const subjects: Handler<typeof activityEndpoints.subjects> = ({ user }, context) =>
  listSubjects(context, user);
