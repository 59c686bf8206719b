import { randomUUID } from 'node:crypto';
import { sha256Hex } from '@keystand/shared';
import type { Requester } from './access';

/** The same for each repeat of a user's request. Being a hash, it cannot be aimed at anyone else's record. */
export const newRecordId = (user: Requester, requestId: string = randomUUID()) =>
  sha256Hex(`${user.id} ${requestId}`).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
