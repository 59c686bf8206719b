import { addMs, DAY_MS, MINUTE_MS } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { raisePhotoFlags, withdrawPhotoFlags } from './missing-photos.repository';

/** Counted from when the server heard of the claim, since a phone that was offline sends the photo after it. */
const UPLOAD_ALLOWANCE_MS = 30 * MINUTE_MS;
const LOOK_BACK_MS = 7 * DAY_MS;

/** Flags each claim whose photo is overdue, once, and withdraws the open flags of photos that have since come. */
export async function flagMissingPhotos({ db, clock }: Context) {
  const now = clock.now();
  await raisePhotoFlags(db.manager, addMs(now, -LOOK_BACK_MS), addMs(now, -UPLOAD_ALLOWANCE_MS));
  await withdrawPhotoFlags(db.manager);
}
