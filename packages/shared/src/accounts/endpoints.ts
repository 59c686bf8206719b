import { z } from 'zod';
import { creationOf, editOf } from '../edits';
import { endpoint, idParams } from '../endpoint';
import { email, id } from '../fields';
import {
  dutyInput,
  organisationInput,
  pin,
  profileInput,
  proofInput,
  signInCode,
  signInInput,
  userInput,
} from './inputs';
import {
  deviceSchema,
  driverSchema,
  organisationSchema,
  profileSchema,
  tokensSchema,
  userSchema,
} from './records';

const refreshBody = z.object({ refreshToken: z.string().min(1).max(1000) });

export const authEndpoints = {
  requestCode: endpoint({
    method: 'post',
    path: '/auth/code',
    access: 'public',
    summary: 'E-mail a sign-in code',
    body: z.object({ email }),
    reply: z.null(),
  }),
  verify: endpoint({
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    summary: 'Sign in with the code',
    body: signInInput,
    reply: tokensSchema.extend({ ...profileSchema.shape, hasOtherOrganisations: z.boolean() }),
  }),
  refresh: endpoint({
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Trade a refresh token for new tokens',
    body: refreshBody,
    reply: tokensSchema,
  }),
  signOut: endpoint({
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    summary: 'End the session of a refresh token',
    body: refreshBody,
    reply: z.null(),
  }),
};

export const organisationEndpoints = {
  update: endpoint({
    method: 'patch',
    path: '/organisation',
    access: 'manager',
    summary: 'Change the organisation’s details',
    body: editOf(organisationInput.partial()),
    reply: organisationSchema,
  }),
};

export const accountEndpoints = {
  read: endpoint({
    method: 'get',
    path: '/users/me',
    access: 'staff',
    summary: 'The signed-in user and their organisation',
    reply: profileSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/users/me',
    access: 'staff',
    summary: 'Change your name or phone',
    body: editOf(profileInput.partial()),
    reply: userSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/users/me',
    access: 'staff',
    summary: 'Delete your account',
    reply: z.null(),
  }),
  setPin: endpoint({
    method: 'put',
    path: '/users/me/pin',
    access: 'manager',
    summary: 'Set your approval PIN; changing it takes currentPin or currentCode',
    body: proofInput.extend({ pin }),
    reply: z.null(),
  }),
  proposeEmail: endpoint({
    method: 'post',
    path: '/users/me/email',
    access: 'manager',
    summary: 'E-mail a code to your new address; takes currentPin or currentCode',
    body: proofInput.extend({ email }),
    reply: z.null(),
  }),
  confirmEmail: endpoint({
    method: 'put',
    path: '/users/me/email',
    access: 'manager',
    summary: 'Move to the new address with its code, and sign your other devices out',
    body: z.object({ email, code: signInCode }),
    reply: userSchema,
  }),
};

export const deviceEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/users/:id/sessions',
    access: 'staff',
    summary: 'Your signed-in devices; a manager sees anyone’s',
    params: idParams,
    reply: z.array(deviceSchema),
  }),
  endAll: endpoint({
    method: 'delete',
    path: '/users/:id/sessions',
    access: 'staff',
    summary: 'End all of your sessions; a manager ends anyone’s',
    params: idParams,
    reply: z.null(),
  }),
  end: endpoint({
    method: 'delete',
    path: '/users/:id/sessions/:sessionId',
    access: 'staff',
    summary: 'End one of your sessions; a manager ends anyone’s',
    params: idParams.extend({ sessionId: id }),
    reply: z.null(),
  }),
};

export const userEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/users',
    access: 'manager',
    summary: 'The organisation’s users',
    reply: z.array(userSchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/users',
    access: 'manager',
    summary: 'Add a user and e-mail an invitation',
    status: 201,
    body: creationOf(userInput),
    reply: userSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/users/:id',
    access: 'manager',
    summary: 'Change a user; another manager’s e-mail takes their currentPin or currentCode',
    params: idParams,
    body: editOf(userInput.partial().extend(proofInput.shape)),
    reply: userSchema,
  }),
  sendCode: endpoint({
    method: 'post',
    path: '/users/:id/code',
    access: 'manager',
    summary: 'E-mail a manager the code that allows a change to their e-mail or PIN',
    params: idParams,
    reply: z.null(),
  }),
  remove: endpoint({
    method: 'delete',
    path: '/users/:id',
    access: 'manager',
    summary: 'Remove a user',
    params: idParams,
    reply: z.null(),
  }),
};

export const driverEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/drivers',
    access: 'staff',
    summary: 'A site’s drivers; a driver gets only themself',
    query: z.object({ siteId: id }),
    reply: z.array(driverSchema),
  }),
  update: endpoint({
    method: 'patch',
    path: '/drivers/:id',
    access: 'staff',
    summary: 'Set duty and availability; a driver sets only their own',
    params: idParams,
    body: dutyInput,
    reply: driverSchema,
  }),
};
