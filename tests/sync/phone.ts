import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { billAt, claimInput } from '@keystand/shared';
import { ApiError } from '@/lib/api/api-error';
import { createClient } from '@/lib/api/client';
import { createServerClock } from '@/lib/api/server-clock';
import { createTransport } from '@/lib/api/transport';
import { composeDetail } from '@/lib/board/detail';
import { createEngine } from '@/lib/engine';
import { followSite } from '@/lib/live/follow-site';
import { blockedChain } from '@/lib/queue/order';
import { createRecovery } from '@/lib/restore/recovery';
import { makePhoto } from '../support/photos';

const jpeg = makePhoto({ width: 16, height: 12 });
const never = () => new Promise(() => undefined);
const running = new Set();

afterEach(() => running.forEach((phone) => phone.kill()));

/** Repeats assertions until they hold. */
export async function eventually(assertions) {
  for (let tries = 1; ; tries++) {
    try {
      return await assertions();
    } catch (failure) {
      if (tries === 1000) throw failure;
      await pause(20);
    }
  }
}

/**
 * The app's own client, queue and board, on a disk that outlasts restarts and a network that the test controls.
 * `network(send, request)` may pass a request on, fail before it, or fail after it and so lose its reply.
 */
export async function startPhone(
  url,
  stand,
  person,
  { clockErrorMs = 0, patienceMs = 30_000, items = [], exactClock = undefined } = {},
) {
  const disk = {
    items: new Map(items),
    photos: new Map(),
    board: undefined,
    credentials: null,
    clock: { offsetMs: 0, reachedMs: 0 },
    isFull: false,
  };
  let life;

  const phone = {
    disk,
    user: undefined,
    engine: undefined,
    recovery: undefined,
    api: undefined,
    now: undefined,
    /** What the user was told of steps that had been shown as done. */
    told: [],
    hasSignal: true,
    clockErrorMs,
    network: (send, _request) => send(),

    signIn(user, tokens = { accessToken: user.accessToken(), refreshToken: 'unused' }) {
      disk.credentials = { ...tokens, userId: user.id };
      phone.user = user;
      phone.engine?.board.clear();
    },

    kill() {
      life.isAlive = false;
      life.stream?.stop();
      void phone.engine.drain.now();
      running.delete(phone);
    },

    async restart() {
      if (life) phone.kill();
      life = { isAlive: true };
      running.add(phone);
      Object.assign(phone, boot(life));
      await phone.engine.open();
    },

    loseSignal() {
      phone.hasSignal = false;
      life.stream?.stop();
    },

    /** Comes back online, sends the queue and loads the board. */
    async sync() {
      phone.hasSignal = true;
      await phone.engine.drain.now();
      await phone.engine.board.refresh();
    },

    followStream() {
      const { board } = phone.engine;
      const headers = { Authorization: `Bearer ${disk.credentials.accessToken}` };
      life.stream?.stop();
      life.stream = followSite({
        open: (signal) => fetch(`${url}/sites/${stand.site.id}/events`, { signal, headers }),
        handlers: { ready: board.refresh, vehicle: board.receive, vehicle_gone: board.receiveGone },
        poll: board.refresh,
        isBehind: () => board.store.getState().error !== null,
      });
    },

    board: () => phone.engine.view.store.getState().board,
    counts: () => phone.engine.view.store.getState().counts,
    shown: ({ id }) => phone.engine.view.store.getState().vehicles.get(id),
    /** The detail as this phone alone knows it. */
    detail: (vehicle) =>
      composeDetail({
        vehicle: phone.shown(vehicle),
        loaded: undefined,
        entries: phone.entries().filter((entry) => entry.vehicle.id === vehicle.id),
        people: [],
        publicUrl: url,
      }),
    entries: () => phone.engine.journal.entries(),
    attention: () =>
      phone
        .entries()
        .filter(({ refusal }) => refusal)
        .map(({ key, refusal }) => ({
          key,
          code: refusal.code,
          steps: blockedChain(phone.entries(), key).map(({ step }) => step.action),
        })),

    async takePhoto() {
      const photo = { id: randomUUID(), takenAt: phone.now() };
      disk.photos.set(photo.id, new Blob([await jpeg], { type: 'image/jpeg' }));
      return photo;
    },
    async claim(fields = {}, taken = undefined) {
      const photos = taken ?? [await phone.takePhoto()];
      return phone.engine.submitClaim(claimInput.parse(stand.claimBody(fields)), stand.tariff, photos);
    },
    act: (vehicle, action, fields = {}) =>
      phone.engine.submitCommand(phone.shown(vehicle), { action, ...fields }),
    takeCash(vehicle, fields = {}) {
      const startedAt = phone.now();
      const quotedMinor = billAt(phone.shown(vehicle), startedAt).owedMinor;
      return phone.act(vehicle, 'take_cash', {
        startedAt,
        quotedMinor,
        receivedMinor: quotedMinor,
        ...fields,
      });
    },
  };

  function boot(app) {
    // A killed app reads, writes and hears nothing more.
    const whileAlive =
      (work) =>
      async (...args) =>
        app.isAlive ? work(...args) : never();
    const clock = createServerClock(() => Date.now() + phone.clockErrorMs);
    const { now } = exactClock ?? clock;
    clock.restore(disk.clock);
    clock.store.subscribe((kept) => (disk.clock = kept));
    const http = createTransport({ apiUrl: () => url, clock, onReachable: () => undefined });

    const api = createClient({
      transport: whileAlive((endpoint, input, options) => {
        if (!phone.hasSignal) throw new ApiError('no_connection');
        return phone.network(() => http(endpoint, input, options), { ...endpoint, ...input });
      }),
      credentials: {
        read: whileAlive(() => disk.credentials),
        write: whileAlive((credentials) => (disk.credentials = credentials)),
      },
      onSessionForgotten: () => recovery.setAside(),
      onSessionEnded: () => (phone.user = undefined),
    });
    const dropPhoto = whileAlive((id) => disk.photos.delete(id));
    const cacheOf = (name) => ({
      read: whileAlive(() => disk[name]),
      write: whileAlive((value) => (disk[name] = value)),
    });
    const user = () => (app.isAlive ? phone.user : undefined);
    const engine = createEngine({
      api,
      storage: {
        getAllKeys: whileAlive(() => [...disk.items.keys()].sort()),
        multiGet: whileAlive((keys) => keys.map((key) => [key, disk.items.get(key) ?? null])),
        multiSet: whileAlive((pairs) => {
          if (disk.isFull) throw new Error('database or disk is full');
          pairs.forEach(([key, json]) => disk.items.set(key, json));
        }),
        multiRemove: whileAlive((keys) => keys.forEach((key) => disk.items.delete(key))),
      },
      cache: cacheOf('board'),
      photos: { open: whileAlive((id) => disk.photos.get(id)), sent: dropPhoto, drop: dropPhoto },
      user,
      siteId: () => stand.site.id,
      isOnline: () => phone.hasSignal,
      now,
      newId: randomUUID,
      onRefused: ({ message }) => phone.told.push(message),
      answerTimeoutMs: patienceMs,
      saveDelayMs: 5,
    });
    const recovery = createRecovery(engine, {
      api,
      paidCars: cacheOf('paidCars'),
      setAside: cacheOf('setAside'),
      user,
      services: () => [{ ...stand.service, tariff: stand.tariff }],
      recoverPhoto: async () => false,
      newId: randomUUID,
    });
    return { api, engine, recovery, now };
  }

  phone.signIn(person);
  await phone.restart();
  await phone.sync();
  return phone;
}

/** A network on which the first request to a path arrives, and its reply does not. */
export function losingFirstReplyTo(path) {
  let isLost = false;
  return async (send, request) => {
    const reply = await send();
    if (isLost || request.path !== path || request.method === 'get') return reply;
    isLost = true;
    throw new ApiError('timeout');
  };
}

/** A network that keeps back the first reply to a route until `release` is called. */
export function delayingReplyTo(route) {
  let release, arrive;
  const released = new Promise((resolve) => (release = resolve));
  const answered = new Promise((resolve) => (arrive = resolve));
  let isFirst = true;
  const network = (send, { method, path }) => {
    if (!isFirst || `${method} ${path}` !== route) return send();
    isFirst = false;
    return send().finally(() => {
      arrive();
      return released;
    });
  };
  return Object.assign(network, { answered, release });
}
