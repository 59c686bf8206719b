import type { accountEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { readProfile } from '../auth/profile.service';
import * as ownEmail from './own-email.service';
import { storePin } from './pin.service';
import { eraseUser, updateUser } from './users.service';

type Endpoints = typeof accountEndpoints;

export const read: Handler<Endpoints['read']> = ({ user }, context) => readProfile(context, user.id);

export const update: Handler<Endpoints['update']> = ({ user, body, language }, context) =>
  updateUser(context, user, user.id, body, language);

export const remove: Handler<Endpoints['remove']> = ({ user }, context) => eraseUser(context, user, user.id);

export const setPin: Handler<Endpoints['setPin']> = ({ user, body }, context) =>
  storePin(context, user, body);

export const proposeEmail: Handler<Endpoints['proposeEmail']> = ({ user, body, language }, context) =>
  ownEmail.proposeEmail(context, user, body, language);

export const confirmEmail: Handler<Endpoints['confirmEmail']> = ({ user, body }, context) =>
  ownEmail.confirmEmail(context, user, body.email, body.code);
