import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 1460;
/** How much of the link's time each connection may have queued, as it would in a modem's buffer. */
const QUEUED_MS = 250;

export const WEAK_SIGNAL = { kbitPerSecond: 100, delayMs: 600 };

async function sleepUntil(moment: number) {
  if (moment > performance.now()) await sleep(moment - performance.now());
}

/** One direction of a link, on which the packets of every connection queue together. */
function direction({ kbitPerSecond, delayMs }: typeof WEAK_SIGNAL, silenced: Set<Socket>) {
  let freeAt = 0;
  return (from: Socket, to: Socket) => {
    let queued = Promise.resolve();
    let delivered: Promise<unknown> = queued;
    const send = (bytes: number, deliver: () => void) => {
      queued = queued.then(() => {
        if (to.destroyed) return undefined;
        const sentAt = (freeAt = Math.max(freeAt, performance.now()) + (bytes * 8) / kbitPerSecond);
        delivered = delivered
          .then(() => sleepUntil(sentAt + delayMs))
          .then(() => silenced.has(to) || deliver());
        return sleepUntil(sentAt - QUEUED_MS);
      });
    };
    // Like a phone's socket, it takes all that it is given at once.
    from.on('data', (data: Buffer) => {
      for (let start = 0; start < data.length; start += PACKET_BYTES) {
        const packet = data.subarray(start, start + PACKET_BYTES);
        send(packet.length, () => to.write(packet));
      }
    });
    from.on('end', () => send(0, () => to.end())).on('error', () => send(0, () => to.destroy()));
  };
}

/** A TCP proxy on the loopback address. Its `url` is `target` by way of a link with this speed and delay each way. */
export async function startLink(target: string, quality = { kbitPerSecond: Infinity, delayMs: 0 }) {
  const { hostname, port } = new URL(target);
  const sockets = new Set<Socket>();
  const silenced = new Set<Socket>();
  const [up, down] = [direction(quality, silenced), direction(quality, silenced)];
  let isSilent = false;

  const server = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    const far = connect({ host: hostname, port: Number(port || 5432), allowHalfOpen: true, noDelay: true });
    sockets.add(near).add(far);
    if (isSilent) silenced.add(near).add(far);
    up(near, far);
    down(far, near);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: Object.assign(new URL(target), { host }).href.replace(/\/$/, ''),
    /** Connections stay open, and carry nothing ever again. */
    silence() {
      isSilent = true;
      sockets.forEach((socket) => silenced.add(socket));
    },
    carryNewConnections() {
      isSilent = false;
    },
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
