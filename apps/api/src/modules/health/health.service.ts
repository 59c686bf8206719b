import { Refusal } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { pingDatabase } from './health.repository';

/** Mail and photos are left out: a stand can still move cars without them, and all servers share them. */
export async function requireReady({ db, feed }: Context) {
  if (!feed.isListening) throw new Refusal('unavailable');
  await pingDatabase(db.manager);
  return null;
}
