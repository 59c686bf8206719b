import { HEARTBEAT_MS, type StreamEvents } from '@keystand/shared';
import { createParser } from 'eventsource-parser';

/** Leaves two seconds for the reply, so that a change shows within five. */
const POLL_MS = 3000;
const SILENCE_MS = HEARTBEAT_MS + 5000;
const FIRST_RECONNECT_MS = 500;
const LAST_RECONNECT_MS = 15_000;

type StreamHandlers = { [Name in keyof StreamEvents]?: (data: StreamEvents[Name]) => unknown };

interface LivePorts {
  open(signal: AbortSignal): Promise<{ ok: boolean; body: ReadableStream<Uint8Array> | null }>;
  handlers: StreamHandlers;
  /** Loads what the stream would have brought. */
  poll(): unknown;
  /** The last load or request failed, so an open stream is not enough. */
  isBehind(): boolean;
}

/** Keeps a site's event stream open, and polls for as long as it is not. */
export function followSite({ open, handlers, poll, isBehind }: LivePorts) {
  let connection: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLive = false;
  let failures = 0;

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function disconnect() {
    clearTimeout(timer);
    connection?.abort();
    isLive = false;
  }

  function connectLater() {
    disconnect();
    const wait = Math.min(FIRST_RECONNECT_MS * 2 ** failures++, LAST_RECONNECT_MS);
    // Spread out, so that a restarted server does not get every phone at once.
    after(wait * (1 + Math.random()), connect);
  }

  async function listen(signal: AbortSignal) {
    const parser = createParser({
      onEvent({ event, data }) {
        if (event === 'ready') [isLive, failures] = [true, 0];
        handlers[event as keyof StreamEvents]?.(JSON.parse(data));
      },
    });
    const response = await open(signal);
    const reader = response.ok ? response.body?.getReader() : undefined;
    const decoder = new TextDecoder();
    while (reader) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return;
      after(SILENCE_MS, connectLater);
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  function connect() {
    disconnect();
    connection = new AbortController();
    const { signal } = connection;
    after(SILENCE_MS, connectLater);
    const onEnd = () => signal.aborted || connectLater();
    listen(signal).then(onEnd, onEnd);
  }

  const polling = setInterval(() => (!isLive || isBehind()) && poll(), POLL_MS);
  connect();
  poll();

  return {
    /** For when the stream may have died unnoticed: after the background, or on another network. */
    reconnect() {
      connect();
      poll();
    },
    stop() {
      clearInterval(polling);
      disconnect();
    },
  };
}
