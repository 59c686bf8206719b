import { checkInEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './plates.controller';
import { readingTurn } from './reading-turn';

export const platesRoutes = [route(checkInEndpoints.readPlate, controller.read, readingTurn)];
