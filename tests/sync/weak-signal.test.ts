import { employeeEndpoints, photoEndpoints, reportEndpoints } from '@keystand/shared';
import sharp from 'sharp';
import { startLink, WEAK_SIGNAL } from '../../dev/faults/link';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { startPhone } from './phone';

const server = serverForFile();
let link, stand, phone;

beforeEach(async () => {
  link = await startLink(server.url, WEAK_SIGNAL);
  stand = await createStand(server);
  phone = await startPhone(link.url, stand, stand.supervisor);
});
afterEach(() => link.close());

test('a photo and a directory that outlast the 10 seconds arrive at the first try, and a move overtakes them', async () => {
  await server.db.query(
    `INSERT INTO employees ("orgId", "employeeCode", name, company, "qrPayload", verified)
     SELECT $1, 'E' || n, md5(n::text), 'Acme', n, true FROM generate_series(1, 4000) n`,
    [stand.organisation.id],
  );
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const jpeg = await sharp({ create: { width: 900, height: 700, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  expect(jpeg.length).toBeGreaterThan(200_000);
  const photo = await phone.takePhoto();
  phone.disk.photos.set(photo.id, new Blob([jpeg], { type: 'image/jpeg' }));
  const ended = [];
  phone.network = (send, { path }) => send().finally(() => ended.push(path.split('/').at(-1)));

  const { vehicle } = await phone.claim({ driverId: stand.driver.id }, [photo]);
  const directory = phone.api(employeeEndpoints.directory, { query: {} });
  await phone.act(vehicle, 'park', { location: 'B', bay: '14' });
  expect((await directory).entries).toHaveLength(4000);
  await phone.sync();

  expect(await stand.read(vehicle)).toMatchObject({ bay: '14', photoUrls: [expect.any(String)] });
  const [first, ...later] = ended.filter((name) => /transition|photos|directory/.test(name));
  expect([first, ...later.sort()]).toEqual(['transition', 'directory', 'photos']);
});

test('a patient request does not wait out its patience for a server that has gone silent', async () => {
  link.silence();
  const patient = { timeoutMs: 3_600_000 };
  const outcomes = await Promise.allSettled([
    phone.api(
      photoEndpoints.add,
      { params: stand.site, body: {} },
      { ...patient, file: new Blob(['photo']) },
    ),
    phone.api(reportEndpoints.summary, { query: { from: '2027-01-01', to: '2027-01-02' } }, patient),
  ]);
  expect(outcomes.map(({ reason }) => reason?.code)).toEqual(['timeout', 'timeout']);
});
