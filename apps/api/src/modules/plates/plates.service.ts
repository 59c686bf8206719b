import { siteCountry } from '@keystand/shared';
import { SiteEntity } from '../../database/entities/sites.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { checkPhoto } from '../photos/develop-photo';
import { readApart } from './reader-process';

/** Reads a photo by the plate layouts of the site's country. Neither the photo nor the readings are kept. */
export async function readPlateAt({ db, log }: Context, user: Requester, siteId: string, photo: Buffer) {
  requireSite(user, siteId);
  await checkPhoto(photo);
  const site = await db.manager.findOneByOrFail(SiteEntity, { id: siteId });
  return readApart({ photo, country: siteCountry(site) }, log);
}
