import { HEARTBEAT_MS } from '@keystand/shared';
import { followSite } from '@/lib/live/follow-site';
import { jobMessage } from '@/lib/live/job-message';

describe('following a site', () => {
  let streams, poll, vehicle, live;
  const send = (bytes) => streams.at(-1).enqueue(Buffer.from(bytes));
  const ready = () => send('event: ready\ndata: {}\n\n');

  beforeEach(() => {
    jest.useFakeTimers();
    [streams, poll, vehicle] = [[], jest.fn(), jest.fn()];
    const open = async () => ({
      ok: true,
      body: new ReadableStream({ start: (stream) => void streams.push(stream) }),
    });
    live = followSite({ open, handlers: { vehicle }, poll, isBehind: () => false });
    poll.mockClear();
  });
  afterEach(() => {
    live.stop();
    jest.useRealTimers();
  });

  test('it polls well within every 5 s until the stream is ready, and then stops', async () => {
    await jest.advanceTimersByTimeAsync(12_000);
    expect(poll).toHaveBeenCalledTimes(4);
    ready();
    await jest.advanceTimersByTimeAsync(12_000);
    expect(poll).toHaveBeenCalledTimes(4);
  });

  test('heartbeats keep a stream, and silence replaces it', async () => {
    ready();
    for (let beat = 0; beat < 4; beat++) {
      await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);
      send('event: heartbeat\ndata: {}\n\n');
    }
    expect(streams).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_MS);
    expect(streams).toHaveLength(2);
    expect(poll).toHaveBeenCalled();
  });

  test('a stream that the server ends is opened again', async () => {
    ready();
    streams[0].close();
    await jest.advanceTimersByTimeAsync(1000);
    expect(streams).toHaveLength(2);
  });

  test('an event arrives whole however the network splits it', async () => {
    Buffer.from('event: vehicle\ndata: {"plate":"TÜ-AB 12"}\n\n').forEach((byte) => send([byte]));
    await jest.advanceTimersByTimeAsync(0);
    expect(vehicle.mock.calls).toEqual([[{ plate: 'TÜ-AB 12' }]]);
  });
});

const car = (state, driverId = null) => ({ token: '12', plate: 'KA 01', state, driverId, fetchStatus: null });

test.each([
  ['driver', car('claimed'), car('in_route', 'me'), 'Park token 12, KA 01'],
  ['driver', undefined, car('release_requested', 'me'), 'Bring token 12, KA 01, to the desk'],
  ['driver', car('parked', 'me'), car('release_requested'), 'Release requested for token 12, KA 01'],
  ['driver', car('in_route', 'me'), car('in_route', 'me'), undefined],
  ['supervisor', car('parked'), car('release_requested', 'other'), 'Release requested for token 12, KA 01'],
  ['supervisor', car('claimed'), car('in_route', 'other'), undefined],
])(
  'the notifier hears of assignments and release requests alone (%s, case %#)',
  (role, before, after, message) => {
    expect(jobMessage({ id: 'me', role }, after, before)).toBe(message);
  },
);
