import type { checkInEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { readPlateAt } from './plates.service';

export const read: Handler<typeof checkInEndpoints.readPlate> = ({ user, params, file }, context) =>
  readPlateAt(context, user, params.id, file.buffer);
