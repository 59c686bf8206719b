import { guestEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './lobby.controller';

export const lobbyRoutes = [route(guestEndpoints.lobby, controller.showLobby)];
