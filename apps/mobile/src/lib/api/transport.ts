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
import type { ServerClock } from './server-clock';

const TIMEOUT_MS = 10_000;

/** A browser uploads a blob; a phone names a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

export interface RequestOptions {
  signal?: AbortSignal;
  commandId?: string;
  authorId?: string;
  /** How long the request may go without progress. */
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

const isOfType = ({ headers }: AxiosResponse, mediaType: string) =>
  String(headers['content-type']).startsWith(mediaType);

function envelopeOf(response: AxiosResponse<string | ArrayBuffer>): Envelope<unknown> | undefined {
  if (!isOfType(response, 'application/json')) return undefined;
  const { data } = response;
  const parsed = JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
  return typeof parsed?.success === 'boolean' ? parsed : undefined;
}

/** One HTTP exchange: it gives the reply's data or throws an `ApiError`. */
export function createTransport({ apiUrl, clock, onReachable }: TransportPorts): Transport {
  async function exchange(endpoint: Endpoint, parts: RequestParts, options: Parameters<Transport>[2]) {
    const { signal, file, timeoutMs = TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abort = () => controller.abort();

    // axios's own timeout may not fire on Android, and would cut off a slow transfer that is getting through.
    let deadline = setTimeout(abort, timeoutMs);
    let finished = false;
    const extendDeadline = () => {
      clearTimeout(deadline);
      if (!finished) deadline = setTimeout(abort, timeoutMs);
    };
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
        responseType: endpoint.media?.startsWith('image/') ? 'arraybuffer' : 'text',
        validateStatus: null,
        signal: controller.signal,
        onDownloadProgress: endpoint.media ? extendDeadline : undefined,
        onUploadProgress:
          file &&
          (({ progress = 0 }) => {
            extendDeadline();
            options.onProgress?.(progress);
          }),
      });
    } catch (error) {
      if (signal?.aborted || !isAxiosError(error)) throw error;
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'no_connection');
    } finally {
      finished = true;
      clearTimeout(deadline);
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
