import {
  type Endpoint,
  hasAccess,
  type Language,
  type ParsedInput,
  parseInput,
  Refusal,
  type Reply,
  translator,
  withoutBlanks,
} from '@keystand/shared';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import { logExport } from '../../modules/activity/activity.service';
import { authenticate, type Requester } from '../access';
import type { Context } from '../context';
import { JsonText } from '../json-text';
import { rateLimit } from '../rate-limit';
import { bodyParserFor, readBody } from './body';
import { languageOf } from './language';
import { turns } from './turns';
import { type UploadTurn, withUpload } from './upload';

export type ApiRequest<E extends Endpoint> = ParsedInput<E> & {
  user: E['access'] extends 'public' ? undefined : Requester;
  file: E extends { upload: object } ? Express.Multer.File : undefined;
  language: Language;
  req: Request;
  res: Response;
};

/** A controller returns the reply's data. Where the endpoint names a media type, it writes `res` itself. */
export type Handler<E extends Endpoint> = (
  request: ApiRequest<E>,
  context: Context,
) => Promise<E extends { media: string } ? unknown : Reply<E> | JsonText>;

interface Route {
  endpoint: Endpoint;
  serve(context: Context): RequestHandler;
}

const uploads = rateLimit({ name: 'uploads', tries: 600, minutes: 1 });
/** A burst of uploads would otherwise fill the connection pool, all waiting for their sender's one counter. */
const admissionTurn = turns(1);

async function admit({ access, upload }: Endpoint, context: Context, req: Request, res: Response) {
  if (access === 'public') return undefined;
  const user = await authenticate(context, req.headers.authorization);
  res.locals.userId = user.id;
  if (!hasAccess(user.role, access)) throw new Refusal('forbidden');
  if (upload) await uploads.spend(context, user.id);
  return user;
}

function checkedRequest<E extends Endpoint>(
  endpoint: E,
  user: Requester | undefined,
  req: Request,
  res: Response,
) {
  const { upload } = endpoint;
  const language = languageOf(req);
  const t = translator(language);
  if (upload && !req.file) throw new Refusal('invalid', { [upload.field]: t('invalid.required') });
  const request = {
    params: endpoint.params && parseInput(endpoint.params, req.params, t),
    query: endpoint.query && parseInput(endpoint.query, withoutBlanks(req.query), t),
    body: endpoint.body && parseInput(endpoint.body, req.body ?? {}, t),
    file: req.file,
    user,
    language,
    req,
    res,
  };
  res.locals.id = request.params?.id;
  return request as ApiRequest<E>;
}

/**
 * Puts a controller behind its endpoint's sign-in, role check, validation and envelope. Uploads that are slow to handle
 * bring turns of their own, so that they keep no photo of a car waiting.
 */
export function route<E extends Endpoint>(
  endpoint: E,
  handler: Handler<NoInfer<E>>,
  uploadTurn?: UploadTurn,
): Route {
  const { upload, media, status = 200 } = endpoint;
  return {
    endpoint,
    serve: (context) => async (req, res) => {
      res.locals.route = endpoint.path;
      const admitted = () => admit(endpoint, context, req, res);
      const user = await (upload ? admissionTurn(admitted) : admitted());

      function handle() {
        const request = checkedRequest(endpoint, user, req, res);
        if (user && media) res.locals.logExport = () => logExport(context, user, endpoint.path, request);
        return handler(request, context);
      }
      const data = await (upload
        ? withUpload(endpoint, { req, res, orgId: user?.orgId }, handle, uploadTurn)
        : readBody(bodyParserFor(endpoint), req, res).then(handle));
      if (media) return;
      const json = data instanceof JsonText ? data.text : JSON.stringify(data ?? null);
      res.status(status).setHeader('Content-Type', 'application/json; charset=utf-8');
      res.end(`{"success":true,"data":${json}}`);
    },
  };
}

const parameterCount = ({ endpoint }: Route) => endpoint.path.split(':').length;

/** Fixed paths go first, so that `/vehicles/history` is never read as a vehicle's id. */
export function mountRoutes(routes: Route[], context: Context) {
  const router = Router();
  for (const { endpoint, serve } of routes.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    router[endpoint.method](endpoint.path, serve(context));
  }
  return router;
}
