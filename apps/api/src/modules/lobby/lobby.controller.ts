import type { guestEndpoints } from '@keystand/shared';
import { clientAddress } from '../../shared/http/client-address';
import type { Handler } from '../../shared/http/route';
import { closedPage } from '../../shared/page/closed-page';
import { sendPage } from '../../shared/page/frame';
import { readerOf } from '../../shared/page/reader';
import { lobbyCss } from './lobby-css';
import { lobbyPage } from './lobby-page';
import { openLobby } from './lobby.service';

export const showLobby: Handler<typeof guestEndpoints.lobby> = async ({ params, req, res }, context) => {
  const lobby = await openLobby(context, params.secret, clientAddress(req));
  const page = typeof lobby === 'string' ? closedPage(lobby, readerOf(req, 'en')) : lobbyPage(lobby);
  sendPage(res, { ...page, css: lobbyCss });
};
