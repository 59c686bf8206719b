import { randomUUID } from 'node:crypto';
import { type Creation, headerNames, idFrom } from '@keystand/shared';
import type { Request } from 'express';
import type { Requester } from './access';

/** The same for each repeat of a user's request. Being a hash, it cannot be aimed at anyone else's record. */
export const newRecordId = (user: Requester, requestId: string = randomUUID()) =>
  idFrom(`${user.id} ${requestId}`);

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
