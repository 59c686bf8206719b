import {
  type Endpoint,
  hasAccess,
  headerNames,
  type ParsedInput,
  parseInput,
  Refusal,
  type Reply,
  translator,
  vehicleEndpoints,
  withoutBlanks,
} from '@keystand/shared';
import type { Response, Router } from 'express';
import { bodyParserFor, readBody } from '../../apps/api/src/shared/http/body';
import { languageOf } from '../../apps/api/src/shared/http/language';
import type { Member } from './memory';

export interface Caller {
  user: Member;
  authorId: string;
}

type Call<E extends Endpoint> = ParsedInput<E> &
  (E['access'] extends 'public' ? unknown : Caller) & {
    file: E extends { upload: object } ? Buffer : undefined;
    res: Response;
  };

type Answer<E extends Endpoint> = E extends { media: string } ? unknown : Reply<E>;

export type Serve = <E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<NoInfer<E>>) => Answer<NoInfer<E>> | Promise<Answer<NoInfer<E>>>,
) => void;

/** Puts a handler behind its endpoint's sign-in, role check, validation and envelope, and remembers commands. */
export function serveOn(router: Router, bearers: Map<string, Member>): Serve {
  const answers = new Map<string, { path: string; data: unknown }>();

  return (endpoint, handler) => {
    const bodyParser = bodyParserFor(endpoint);
    router[endpoint.method](endpoint.path, async (req, res) => {
      const user = bearers.get(req.get('Authorization')?.replace('Bearer ', '') ?? '');
      const authorId = req.get(headerNames.author) ?? user?.id;
      if (endpoint.access !== 'public') {
        if (!user) throw new Refusal('unauthenticated');
        const mayAct =
          hasAccess(user.role, endpoint.access) && (authorId === user.id || hasAccess(user.role, 'desk'));
        if (!mayAct) throw new Refusal('forbidden');
      }
      if (bodyParser) await readBody(bodyParser, req, res);
      const t = translator(languageOf(req));
      if (endpoint.upload && !req.file)
        throw new Refusal('invalid', { [endpoint.upload.field]: t('invalid.required') });

      const sent = { params: req.params, query: withoutBlanks(req.query), body: req.body ?? {} };
      const parts = (['params', 'query', 'body'] as const).map((part) => {
        const schema = endpoint[part];
        return [part, schema && parseInput(schema, sent[part], t)];
      });
      const claimId = endpoint === (vehicleEndpoints.claim as Endpoint) ? sent.body.id : undefined;
      const commandId = endpoint.idempotent && (req.get(headerNames.commandId) ?? claimId);
      const key = `${authorId} ${commandId}`;
      const earlier = answers.get(key);
      if (earlier && earlier.path !== req.path) throw new Refusal('key_reused');
      const call = { ...Object.fromEntries(parts), user, authorId, file: req.file?.buffer, res };
      const data = earlier ? earlier.data : await handler(call);
      if (commandId) answers.set(key, { path: req.path, data });
      if (!endpoint.media) res.status(endpoint.status ?? 200).json({ success: true, data });
    });
  };
}
