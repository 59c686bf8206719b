import type { privateLinkEndpoints, PrivateLinkKind } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { endLink, issueLink, readLink } from './private-links.service';

type Endpoints = (typeof privateLinkEndpoints)[PrivateLinkKind];

export const controllerFor = (
  kind: PrivateLinkKind,
): { [Name in keyof Endpoints]: Handler<Endpoints[Name]> } => ({
  read: ({ user, params }, context) => readLink(context, user, { kind, ...params }),
  issue: ({ user, params, body }, context) => issueLink(context, user, { kind, ...params }, body.replaces),
  end: ({ user, params }, context) => endLink(context, user, { kind, ...params }),
});
