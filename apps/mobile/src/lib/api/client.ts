import {
  authEndpoints,
  checkInEndpoints,
  employeeEndpoints,
  type Endpoint,
  type EndpointInput,
  type Reply,
  serial,
  type Tokens,
} from '@keystand/shared';
import { ApiError, hasCode } from './api-error';
import type { RequestOptions, Transport } from './transport';

export type Credentials = Tokens & { userId: string };

interface CredentialStore {
  read(): Promise<Credentials | null>;
  write(credentials: Credentials | null): Promise<void>;
}

export type Api = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: RequestOptions,
) => Promise<Reply<E>>;

interface ClientPorts {
  transport: Transport;
  credentials: CredentialStore;
  /** The server refused the refresh token. */
  onSessionEnded(): void;
  /** Comes first where nobody ended the session: the server has lost it, and perhaps other things. */
  onSessionForgotten?(): Promise<unknown>;
}

/** These load one at a time, which leaves a weak signal room for a move. */
const longLists: Endpoint[] = [employeeEndpoints.directory, checkInEndpoints.knownCars];

/** Calls endpoints as the signed-in user, refreshing the access token when it has expired. */
export function createClient({
  transport,
  credentials,
  onSessionEnded,
  onSessionForgotten,
}: ClientPorts): Api {
  let renewal: Promise<Credentials | null> | undefined;
  const inTurn = serial();

  async function renew(expired: Credentials) {
    const isReplaced = async () => (await credentials.read())?.refreshToken !== expired.refreshToken;
    if (await isReplaced()) return credentials.read();
    try {
      const body = { refreshToken: expired.refreshToken };
      const tokens = await transport(authEndpoints.refresh, { body }, {});
      if (!(await isReplaced())) await credentials.write({ ...tokens, userId: expired.userId });
    } catch (error) {
      if (!hasCode(error, 'unauthenticated')) throw error;
      if (!(await isReplaced())) {
        if ((error as ApiError).errors?.reason === 'forgotten') await onSessionForgotten?.();
        await credentials.write(null);
        onSessionEnded();
      }
    }
    return credentials.read();
  }

  return async (endpoint, input, options = {}) => {
    if (endpoint.access === 'public') return transport(endpoint, input, options);

    const caller = await credentials.read();
    if (!caller) throw new ApiError('unauthenticated');

    // A request belongs to whoever made it: the next user neither repeats it nor sees its reply.
    const requireSameUser = (current: Credentials | null) => {
      if (current?.userId !== caller.userId) throw new ApiError('unauthenticated');
      return current;
    };
    const send = ({ accessToken }: Credentials) => {
      const request = () => transport(endpoint, input, { ...options, accessToken });
      return longLists.includes(endpoint) ? inTurn(request) : request();
    };

    const reply = await send(caller).catch(async (error: unknown) => {
      if (!hasCode(error, 'unauthenticated')) throw error;
      renewal ??= renew(caller).finally(() => (renewal = undefined));
      return send(requireSameUser(await renewal));
    });
    requireSameUser(await credentials.read());
    return reply;
  };
}
