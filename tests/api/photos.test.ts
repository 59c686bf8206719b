import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import sharp from 'sharp';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { makePhoto } from '../support/photos';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, vehicle;
const upload = (bytes, fields = {}) =>
  stand.supervisor.post(`/vehicles/${vehicle.id}/photos`).field(fields).attach('photo', bytes, 'car.jpg');
const download = async (url) => (await stand.supervisor.get(url).expect(200)).body;

beforeEach(async () => {
  stand = await createStand(server);
  vehicle = await stand.vehicleIn('in_route');
});

test('a photo is turned upright, loses its metadata, gets a thumbnail and changes no version', async () => {
  const sideways = await sharp(await makePhoto({ width: 1200, height: 600 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Sam' } })
    .toBuffer();
  const { photoUrls } = await dataOf(upload(sideways));
  const full = await sharp(await download(photoUrls[0])).metadata();
  expect([full.width, full.height, full.exif]).toEqual([600, 1200, undefined]);
  expect(await sharp(await download(`${photoUrls[0]}?size=thumb`)).metadata()).toMatchObject({
    width: 160,
    height: 320,
  });
  expect(await stand.read(vehicle)).toMatchObject({
    version: vehicle.version,
    photoUrls,
    photos: [{ stage: 'claim', takenBy: stand.supervisor.id }],
  });
});

test('what is not a whole photo, or is too large, is refused', async () => {
  const jpeg = await makePhoto();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [Buffer.from('hello'), Buffer.from(svg), jpeg.subarray(0, jpeg.length / 2)]) {
    expect(await refusalOf(upload(bytes))).toBe('400 not_an_image');
  }
  expect(await refusalOf(upload(await makePhoto({ width: 9000, height: 8000 })))).toBe('413 too_large');
  expect((await upload(Buffer.alloc(11 * 1024 * 1024))).body).toMatchObject({
    code: 'too_large',
    message: 'That file is too large: the limit is 10 MB',
  });
  expect((await stand.read(vehicle)).photoUrls).toEqual([]);
});

test.each(['png', 'jpeg'])('a large interlaced %s is refused from its header alone', async (format) => {
  const picture = sharp({ create: { width: 5000, height: 4000, channels: 3, background: 'grey' } });
  const header = (await picture.toFormat(format, { progressive: true }).toBuffer()).subarray(0, 2000);
  expect((await upload(header)).body).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('13 megapixels, and 20000 pixels a side'),
    errors: { width: 5000, height: 4000, maxPixels: 13_000_000 },
  });
});

test('thirty photos of 12 MP and one of 64 MP, sent at once, are all taken, two at a time', async () => {
  const ordinary = await makePhoto({ width: 4032, height: 3024 });
  const photos = [...Array(30).fill(ordinary), await makePhoto({ width: 9280, height: 6944 })];
  const cars = await Promise.all(photos.map(() => stand.vehicleIn('claimed')));
  const decoding = [];
  const sampler = setInterval(() => decoding.push(sharp.counters().process), 5);
  const replies = await Promise.all(
    cars.map(({ id }, at) =>
      stand.supervisor.post(`/vehicles/${id}/photos`).attach('photo', photos[at], 'car.jpg'),
    ),
  ).finally(() => clearInterval(sampler));
  expect(replies.map(({ body }) => body.data?.photoUrls.length)).toEqual(Array(31).fill(1));
  expect(Math.max(...decoding)).toBe(2);
});

test('uploads that trickle in hold up no other', async () => {
  const headers = {
    Authorization: `Bearer ${stand.supervisor.accessToken()}`,
    'Content-Type': 'multipart/form-data; boundary=end',
  };
  const trickles = Array.from({ length: 12 }, () =>
    request(`${server.url}/vehicles/${vehicle.id}/photos`, { method: 'POST', headers }).on(
      'error',
      () => undefined,
    ),
  );
  for (const trickle of trickles)
    trickle.write('--end\r\nContent-Disposition: form-data; name="photo"; filename="car.jpg"\r\n\r\nstart');
  await stand.read(vehicle);
  expect((await stand.addPhoto(vehicle)).photoUrls).toHaveLength(1);
  trickles.forEach((trickle) => trickle.destroy());
  expect((await stand.addPhoto(vehicle)).photoUrls).toHaveLength(2);
});

test('a photo cannot be replaced by sending its id again', async () => {
  const id = randomUUID();
  const { photoUrls } = await dataOf(upload(await makePhoto(), { id }));
  const original = await download(photoUrls[0]);
  expect(
    await dataOf(upload(await makePhoto({ colour: 'red' }), { id }).set('Idempotency-Key', 'other')),
  ).toEqual({ photoUrls });
  expect(await download(photoUrls[0])).toEqual(original);
});

test('ten photos and a move sent at once keep the move and exactly eight photos', async () => {
  const jpeg = await makePhoto();
  const [move, ...uploads] = await Promise.all([
    stand.move(vehicle, 'parked', { location: 'A', bay: '1' }),
    ...Array.from({ length: 10 }, () => upload(jpeg)),
  ]);
  expect(move.status).toBe(200);
  expect(uploads.filter(({ body }) => body.code === 'too_many_photos')).toHaveLength(2);
  expect(new Set((await stand.read(vehicle)).photoUrls).size).toBe(8);
});

test('a driver’s late photo is kept, though only those who may see the vehicle can read it', async () => {
  const fetcher = await stand.addPerson('driver', 'Rita Moss');
  const parked = await dataOf(stand.move(vehicle, 'parked', { location: 'A', bay: '1' }));
  await dataOf(stand.move(parked, 'release_requested', { driverId: fetcher.id }));
  const { photoUrls } = await stand.addPhoto(vehicle, { person: stand.driver, stage: 'parking' });
  expect((await fetcher.get(photoUrls[0])).status).toBe(200);
  expect(await refusalOf(stand.driver.get(photoUrls[0]))).toBe('403 forbidden');
});

test('a driver’s dated photo is kept of a car that was anyone’s job, and not of one that was always another’s', async () => {
  const other = await stand.addPerson('driver', 'Rita Moss');
  const send = async ({ id }) =>
    other
      .post(`/vehicles/${id}/photos`)
      .field({ stage: 'parking', occurredAt: server.clock.now() })
      .attach('photo', await makePhoto(), 'car.jpg');
  expect((await send(await stand.vehicleIn('parked'))).status).toBe(201);
  expect((await send(await stand.vehicleIn('parked', { driverId: stand.driver.id }))).status).toBe(403);
});

test('a photo taken with no signal is kept though colleagues have filled its stage', async () => {
  for (let count = 0; count < 8; count++) await stand.addPhoto(vehicle);
  const late = { person: stand.driver, occurredAt: server.clock.now() };
  expect((await stand.addPhoto(vehicle, late)).photoUrls).toHaveLength(9);
});
