import type { checkInEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { listKnownCars } from './check-in.service';

export const knownCars: Handler<typeof checkInEndpoints.knownCars> = ({ user, params, query }, context) =>
  listKnownCars(context, user, params.id, query.since);
