import {
  type Endpoint,
  type EndpointInput,
  endpointPath,
  type Envelope,
  headerNames,
  i18n,
  type Reply,
} from '@keystand/shared';
import axios, { type AxiosResponse, isAxiosError } from 'axios';
import { ApiError, isUnreachable } from './api-error';
import { startDeadline, TIMEOUT_MS } from './deadline';
import type { ServerClock } from './server-clock';

/**
 * A socket takes a whole photo at once and shows no progress while it drains, so a large body gets this much longer:
 * enough for 2 MB at 100 kbit/s.
 */
const DRAIN_MS = 170_000;
const LARGE_BODY_CHARACTERS = 16_000;

/** A browser uploads a blob; a phone names a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface RequestOptions {
  signal?: AbortSignal;
  commandId?: string;
  authorId?: string;
  /** How long the request may go without progress while the server answers others. */
  timeoutMs?: number;
  file?: UploadFile;
  onProgress?: (fraction: number) => void;
}

export type Transport = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: RequestOptions & { accessToken?: string },
) => Promise<Reply<E>>;

interface TransportPorts {
  apiUrl(): string;
  clock: ServerClock;
  onReachable(reachable: boolean): void;
}

type RequestParts = Partial<Record<'params' | 'query' | 'body', Record<string, unknown>>>;

function multipart(field: string, file: UploadFile, fields: RequestParts['body'] = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append(field, file as Blob);
  return form;
}

const isOfType = ({ headers }: AxiosResponse, media: string) =>
  media.split(',').some((type) => String(headers['content-type']).startsWith(type));

function envelopeOf(response: AxiosResponse<string | ArrayBuffer>): Envelope<unknown> | undefined {
  if (!isOfType(response, 'application/json')) return undefined;
  const { data } = response;
  const parsed = JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  return typeof parsed?.success === 'boolean' ? parsed : undefined;
}

/** One HTTP exchange: it gives the reply's data or throws an `ApiError`. */
export function createTransport({ apiUrl, clock, onReachable }: TransportPorts): Transport {
  const ping = (signal: AbortSignal) =>
    axios.get(`${apiUrl()}/health`, { signal }).then(
      ({ data }) => data?.success === true,
      () => false,
    );

  async function exchange(endpoint: Endpoint, parts: RequestParts, options: Parameters<Transport>[2]) {
    const { signal, file, timeoutMs = TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abort = () => controller.abort();

    const isLarge = file !== undefined || JSON.stringify(parts.body ?? null).length > LARGE_BODY_CHARACTERS;
    const deadline = startDeadline({
      patienceMs: timeoutMs + (isLarge ? DRAIN_MS : 0),
      ping: () => ping(controller.signal),
      expire: abort,
    });
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    try {
      return await axios.request<string | ArrayBuffer>({
        method: endpoint.method,
        url: apiUrl() + endpointPath(endpoint, parts.params),
        params: parts.query,
        data: endpoint.upload && file ? multipart(endpoint.upload.field, file, parts.body) : parts.body,
        headers: {
          'Accept-Language': i18n.language,
          Authorization: options.accessToken && `Bearer ${options.accessToken}`,
          [headerNames.commandId]: options.commandId,
          [headerNames.author]: options.authorId,
          ...(file && { 'Content-Type': 'multipart/form-data' }),
        },
        responseType: endpoint.media ? 'arraybuffer' : 'text',
        validateStatus: null,
        signal: controller.signal,
        onDownloadProgress: deadline.restart,
        onUploadProgress:
          file &&
          (({ progress = 0 }) => {
            deadline.restart();
            options.onProgress?.(progress);
          }),
      });
    } catch (error) {
      if (signal?.aborted || !isAxiosError(error)) throw error;
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'no_connection');
    } finally {
      deadline.stop();
      signal?.removeEventListener('abort', abort);
    }
  }

  function dataOf(endpoint: Endpoint, response: AxiosResponse, sentAt: number): unknown {
    const envelope = envelopeOf(response);
    if (!envelope) {
      if (response.status === 200 && endpoint.media && isOfType(response, endpoint.media)) {
        return response.data;
      }
      // Whatever answered was not our server: a proxy in front of it, or a Wi-Fi sign-in page.
      throw new ApiError(response.status === 413 ? 'too_large' : 'no_connection');
    }
    const serverMs = Number(response.headers[headerNames.serverTime.toLowerCase()]);
    if (serverMs) clock.observe(serverMs, sentAt);
    if (!envelope.success) throw new ApiError(envelope.code, envelope.errors, envelope.message);
    return envelope.data;
  }

  return async <E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options: Parameters<Transport>[2],
  ) => {
    const sentAt = clock.phoneNow();
    try {
      const data = dataOf(endpoint, await exchange(endpoint, input as RequestParts, options), sentAt);
      onReachable(true);
      return data as Reply<E>;
    } catch (error) {
      // A signal too weak for a photo may still carry a move, so a failed transfer proves nothing.
      const isTransfer = endpoint.upload ?? endpoint.media;
      if (error instanceof ApiError && !isTransfer) onReachable(!isUnreachable(error));
      throw error;
    }
  };
}
