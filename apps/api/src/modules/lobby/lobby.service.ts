import { byMoment, fetchQueue, isAwaitingGuest, type Language } from '@keystand/shared';
import { IsNull } from 'typeorm';
import { PrivateLinkEntity } from '../../database/entities/private-links.entity';
import type { Context } from '../../shared/context';
import type { Closure } from '../../shared/page/closed-page';
import { turnAway } from '../../shared/page/secret-link';
import { recentQueue } from '../waits/waits.service';

export interface Tile {
  token: string;
  minutes?: number | null;
}

export interface Lobby {
  name: string;
  pickupPoint: string | null;
  language: Language;
  ready: Tile[];
  coming: Tile[];
}

export async function openLobby(context: Context, secret: string, address: string): Promise<Lobby | Closure> {
  const closure = await turnAway(context, secret, address);
  if (closure) return closure;
  const [link] = await context.db.manager.find(PrivateLinkEntity, {
    where: { secret, site: { archivedAt: IsNull() } },
    relations: { site: { organisation: true } },
  });
  if (!link?.site?.organisation) return 'ended';

  const { id, name, pickupPoint, organisation } = link.site;
  const { vehicles, waits } = await recentQueue(context, id);
  const now = context.clock.now();
  return {
    name,
    pickupPoint,
    language: organisation.language,
    ready: vehicles
      .filter((car) => isAwaitingGuest(car, now))
      .sort(byMoment(({ atDeskAt }) => atDeskAt ?? now))
      .map(({ token }) => ({ token })),
    coming: fetchQueue(vehicles).map((car) => ({ token: car.token, minutes: waits[car.id]?.minutes })),
  };
}
