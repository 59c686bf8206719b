import type { authEndpoints } from '@keystand/shared';
import { clientAddress } from '../../shared/http/client-address';
import type { Handler } from '../../shared/http/route';
import { rateLimit } from '../../shared/rate-limit';
import { isBackupCode } from './codes.service';
import { deviceNameOf } from './device-name';
import { endSession, rotateSession } from './sessions.service';
import { sendSignInCode, signIn } from './sign-in.service';

type Endpoints = typeof authEndpoints;

const signInCalls = rateLimit({ name: 'sign-in', tries: 600, minutes: 1 });

export const requestCode: Handler<Endpoints['requestCode']> = async ({ body, language, req }, context) => {
  await signInCalls.spend(context, clientAddress(req));
  await sendSignInCode(context, body.email, language);
  return null;
};

export const verify: Handler<Endpoints['verify']> = async ({ body, req }, context) => {
  if (!isBackupCode(body.code)) await signInCalls.spend(context, clientAddress(req));
  return signIn(context, { ...body, deviceName: body.deviceName ?? deviceNameOf(req) });
};

export const refresh: Handler<Endpoints['refresh']> = ({ body, req }, context) =>
  rotateSession(context, body.refreshToken, deviceNameOf(req));

export const signOut: Handler<Endpoints['signOut']> = async ({ body }, context) => {
  await endSession(context, body.refreshToken);
  return null;
};
