import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { blameSetting, type Settings } from '../config/settings';
import { openDatabase } from '../database/data-source';
import { findVehicles } from '../modules/vehicles/board.repository';
import { ChangeFeed } from './change-feed';
import { type Clock, systemClock } from './ports/clock';
import { type Mailer, smtpMailer } from './ports/mailer';
import { openPhotoStore, type PhotoStore } from './ports/photo-store';

interface Ports {
  clock: Clock;
  mailer: Mailer;
  photos: PhotoStore;
}

/** What every service is handed. */
export interface Context extends Ports {
  settings: Settings;
  log: Logger;
  db: DataSource;
  feed: ChangeFeed;
}

/** Connects to what the settings name. A port that is handed in takes the place of the real one. */
export async function openContext(
  settings: Settings,
  log: Logger,
  ports: Partial<Ports> = {},
): Promise<Context> {
  const photos = ports.photos ?? (await openPhotoStore(settings));
  const db = await openDatabase(settings.DATABASE_URL).catch(blameSetting('DATABASE_URL'));
  const feed = new ChangeFeed(settings.DATABASE_URL, log, (ids) => findVehicles(db.manager, ids));
  await feed.listen();
  return {
    settings,
    log,
    db,
    feed,
    clock: systemClock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, log),
    photos,
    ...ports,
  };
}

export async function closeContext({ db, feed }: Context) {
  await feed.close();
  await db.destroy();
}
