import { readdir } from 'node:fs/promises';
import { clearAbandonedUploads } from '../../apps/api/src/modules/photos/photo-files.service';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { until } from './production/installed';

const server = serverForFile();
let stand, vehicle, earlier, put;

const allFiles = () => readdir(server.photoDirectory, { recursive: true });
const newFiles = async () =>
  (await allFiles()).filter((name) => name.endsWith('.jpg') && !earlier.includes(name));

async function clearAfter(minutes) {
  await server.db.query(`UPDATE open_uploads SET "startedAt" = now() - $1 * interval '1 minute'`, [minutes]);
  await clearAbandonedUploads(server.context);
}

/** An upload that gets no further than storing its files, as on a server that is killed there. */
async function dieInMidUpload() {
  jest.spyOn(server.context.photos, 'put').mockImplementation((...file) => new Promise(() => put(...file)));
  stand.addPhoto(vehicle).catch(() => undefined);
  await until(async () => (await newFiles()).length === 2);
}

beforeEach(async () => {
  stand = await createStand(server);
  vehicle = await stand.vehicleIn('claimed');
  earlier = await allFiles();
  ({ put } = server.context.photos);
});
afterEach(() => jest.restoreAllMocks());

test('a store that fills in mid-write is left with no part of the photo', async () => {
  jest.spyOn(server.context.photos, 'put').mockImplementation(async (key, jpeg) => {
    await put(key, jpeg.subarray(0, 100));
    throw new Error('ENOSPC');
  });
  await expect(stand.addPhoto(vehicle)).rejects.toThrow(/503.*photos_unavailable/);
  await until(async () => (await newFiles()).length === 0);
});

test('a dead upload’s files are cleared, but not while it could still be under way', async () => {
  await dieInMidUpload();
  await clearAfter(30);
  expect(await newFiles()).toHaveLength(2);
  await clearAfter(61);
  expect(await newFiles()).toEqual([]);
});

test('an upload that died after it was saved keeps its files', async () => {
  const { photoUrls } = await stand.addPhoto(vehicle);
  await server.db.query('INSERT INTO open_uploads SELECT "fileId", "vehicleId" FROM photos');
  await clearAfter(61);
  expect((await stand.manager.get(photoUrls[0])).status).toBe(200);
  expect(await server.db.query('SELECT FROM open_uploads')).toEqual([]);
});

test('a restored database clears no photo that was stored during or after its dump', async () => {
  await dieInMidUpload();
  await put('ab/stored-after-the-dump.jpg', Buffer.from('photo'));
  await server.db.query(`
    CREATE TABLE restored AS TABLE open_uploads;
    DROP TABLE open_uploads;
    ALTER TABLE restored RENAME TO open_uploads`);
  await clearAfter(61);
  expect(await newFiles()).toHaveLength(3);
});
