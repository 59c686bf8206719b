import type { authEndpoints } from '@keystand/shared';
import { clientAddress } from '../../shared/http/client-address';
import type { Handler } from '../../shared/http/route';
import { rateLimit } from '../../shared/rate-limit';
import { redeemCode, sendCode } from './codes.service';
import { readProfile } from './profile.service';
import { endSession, rotateSession, startSession } from './sessions.service';

type Endpoints = typeof authEndpoints;

const signInCalls = rateLimit({ name: 'sign-in', tries: 600, minutes: 1 });

export const requestCode: Handler<Endpoints['requestCode']> = async ({ body, language, req }, context) => {
  await signInCalls.spend(context, clientAddress(req));
  await sendCode(context, body.email, language);
  return null;
};

export const verify: Handler<Endpoints['verify']> = async ({ body, req }, context) => {
  await signInCalls.spend(context, clientAddress(req));
  const userId = await redeemCode(context, body.email, body.code);
  return { ...(await startSession(context, userId)), ...(await readProfile(context, userId)) };
};

export const refresh: Handler<Endpoints['refresh']> = ({ body }, context) =>
  rotateSession(context, body.refreshToken);

export const signOut: Handler<Endpoints['signOut']> = async ({ body }, context) => {
  await endSession(context, body.refreshToken);
  return null;
};
