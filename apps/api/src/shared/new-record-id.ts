import { randomUUID } from 'node:crypto';
import { type Creation, headerNames, sha256Hex } from '@keystand/shared';
import type { Request } from 'express';
import type { Requester } from './access';

/** The same for each repeat of a user's request. Being a hash, it cannot be aimed at anyone else's record. */
export const newRecordId = (user: Requester, requestId: string = randomUUID()) =>
  sha256Hex(`${user.id} ${requestId}`).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

/** As on every other write, an `Idempotency-Key` names the request, and without one the body does. */
export const keyedCreation = <Input>({
  req,
  body,
}: {
  req: Request;
  body: Creation<Input>;
}): Creation<Input> => ({
  ...body,
  requestId: req.get(headerNames.commandId) || body.requestId,
});
