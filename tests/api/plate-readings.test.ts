import childProcess from 'node:child_process';
import { once } from 'node:events';
import { getPriority } from 'node:os';
import sharp from 'sharp';
import { readApart } from '../../apps/api/src/modules/plates/reader-process';
import { readingTurn } from '../../apps/api/src/modules/plates/reading-turn';
import { platePicture } from '../../dev/demo/plate-pictures';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { makePhoto } from '../support/photos';
import { createStand } from '../support/stand';

const server = serverForFile();
const fork = jest.spyOn(childProcess, 'fork');
const reader = () => fork.mock.results.at(-1).value;
let stand;
const read = (photo, site = stand.site) =>
  stand.manager.post(`/sites/${site.id}/plate-readings`).attach('photo', photo, 'car.jpg');

beforeEach(async () => {
  stand = await createStand(server);
});
afterEach(() => jest.useRealTimers());

test('what is no photo is refused without starting the reader', async () => {
  expect(await refusalOf(read(Buffer.from('AB12 CDE')))).toBe('400 not_an_image');
  expect(await refusalOf(read(await makePhoto({ width: 20_001, height: 8 })))).toBe('413 too_large');
  expect(fork).not.toHaveBeenCalled();
});

test('a photo taken on its side gives the plate, and its place in the upright picture', async () => {
  const { site } = await stand.addSite('Bengaluru', { country: 'IN' });
  const onItsSide = sharp(await platePicture('KA 05 MX 1277')).rotate(-90);
  const photo = await onItsSide.withMetadata({ orientation: 6 }).toBuffer();

  const { readings, sure, box } = await dataOf(read(photo, site));
  expect([readings[0].plate, sure]).toEqual(['KA05MX1277', true]);
  expect(box).toEqual({
    left: expect.closeTo(0.32, 1),
    top: expect.closeTo(0.6, 1),
    width: expect.closeTo(0.37, 1),
    height: expect.closeTo(0.09, 1),
  });
});

test('the site’s country tells O from 0, and a site with none goes by its time zone', async () => {
  const photo = await platePicture('BDO1258');
  const plateAt = async (fields) =>
    (await dataOf(read(photo, (await stand.addSite(fields.timezone, fields)).site))).readings[0].plate;
  expect(await plateAt({ timezone: 'UTC', country: 'NO' })).toBe('BD01258');
  expect(await plateAt({ timezone: 'America/Sao_Paulo' })).toBe('BDO1258');
});

test('with two cars side by side, both plates are offered and neither is filled in', async () => {
  const cars = [await platePicture('KA 05 MX 1277'), await platePicture('TS 09 EZ 9293', 'Red')];
  const { readings, sure } = await dataOf(
    read(
      await sharp(cars, { join: { across: 2 } })
        .jpeg()
        .toBuffer(),
    ),
  );
  expect(readings.map(({ plate }) => plate)).toEqual(expect.arrayContaining(['KA05MX1277', 'TS09EZ9293']));
  expect(sure).toBe(false);
});

test('a plate from afar, or at a site of no known country, is offered but not filled in', async () => {
  const photo = await platePicture('FG63 JPV');
  for (const timezone of ['Asia/Kolkata', 'Asia/Ulaanbaatar']) {
    const { site } = await stand.addSite(timezone, { timezone });
    const { readings, sure } = await dataOf(read(photo, site));
    expect([readings[0].plate, sure]).toEqual(['FG63JPV', false]);
  }
});

test('a picture with no plate gives no readings, whatever its shape or colours', async () => {
  const grey = sharp(await makePhoto({ width: 3000, height: 2 })).toColourspace('grey16');
  for (const photo of [await makePhoto({ width: 1, height: 1 }), await grey.ensureAlpha().png().toBuffer()]) {
    expect(await dataOf(read(photo))).toEqual({ readings: [], sure: false, box: null });
  }
  expect(await refusalOf(read((await platePicture('AB12 CDE')).subarray(0, 5000)))).toBe('400 not_an_image');
});

test('a full line of readings is refused at once, and holds up no photo of a car', async () => {
  let free;
  const busy = readingTurn(
    'another',
    () => new Promise((done) => (free = done)),
    new AbortController().signal,
  );
  const replies = Array.from({ length: 9 }, () => refusalOf(read(Buffer.from('-'))));
  expect(await Promise.race(replies)).toBe('429 too_many_requests');
  expect((await stand.addPhoto(await stand.vehicleIn('claimed'))).photoUrls).toHaveLength(1);

  free();
  await busy;
  expect((await Promise.all(replies)).filter((reply) => reply === '400 not_an_image')).toHaveLength(8);
});

describe('the reader’s process', () => {
  const log = { error: jest.fn() };
  /** The process refuses this before it loads the models. */
  const ask = () => readApart({ photo: Buffer.from('-'), country: null }, log).catch(({ code }) => code);

  test('is shared, yields to the server, and cannot grow WebAssembly’s memory without end', async () => {
    await ask();
    expect(fork).toHaveBeenCalledTimes(1);
    expect(getPriority(reader().pid)).toBe(Math.min(19, getPriority() + 5));

    const grow = 'new WebAssembly.Memory({ initial: 1, maximum: 65536, shared: true }).grow(8000)';
    const { stderr } = childProcess.spawnSync(process.execPath, [
      ...fork.mock.calls[0][1].execArgv,
      '-e',
      grow,
    ]);
    expect(String(stderr)).toContain('RangeError');
  });

  test('is replaced after a crash', async () => {
    await ask();
    reader().kill('SIGKILL');
    expect(await ask()).toBe('unavailable');
    expect(await ask()).toBe('not_an_image');
  });

  test('is replaced when it runs out of time, and ended when idle', async () => {
    await ask();
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    const stuck = reader();
    stuck.kill('SIGSTOP');
    const answer = ask();
    jest.advanceTimersByTime(60_000);
    expect(await answer).toBe('unavailable');
    expect(log.error).toHaveBeenLastCalledWith({ fault: 'Ran out of time' }, 'The plate reader failed');
    await once(stuck, 'exit');

    expect(await ask()).toBe('not_an_image');
    jest.advanceTimersByTime(14 * 60_000);
    expect(reader().killed).toBe(false);
    jest.advanceTimersByTime(60_000);
    await once(reader(), 'exit');
  });
});
