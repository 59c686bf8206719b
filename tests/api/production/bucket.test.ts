import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { addMs, DAY_MS } from '@keystand/shared';
import sharp from 'sharp';
import { clearAbandonedUploads } from '../../../apps/api/src/modules/photos/photo-files.service';
import { purgeOldHistory } from '../../../apps/api/src/modules/retention/retention.service';
import { openBucket } from '../../../apps/api/src/shared/ports/s3-photo-store';
import { freePorts, installationForEachTest, statusAt, until } from './installed';

const hasSeaweed = !spawnSync('weed', ['version']).error;
if (!hasSeaweed) process.stderr.write('The S3 tests are skipped: SeaweedFS’s `weed` is not on the PATH.\n');

/** A real S3 server on the loopback address, with one empty bucket. */
async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'keystand-s3-'));
  const [accessKey, secretKey] = ['keystand', 'only-for-this-test'];
  const identity = { name: 'keystand', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(portFlags.length);
  const flags = {
    ...Object.fromEntries(portFlags.map((flag, index) => [flag, ports[index]])),
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: folder,
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
    'filer.localSocket': join(folder, 'filer.sock'),
    'master.telemetry': false,
    'master.peers': 'none',
  };
  const args = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  const weed = spawn('weed', ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(weed, 'exit');

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const region = 'us-east-1';
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const s3 = new S3({ endpoint, region, credentials, forcePathStyle: true });
  const Bucket = 'photos';
  return {
    settings: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_REGION: region,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    async ready() {
      await until(() => statusAt(endpoint));
      await s3.createBucket({ Bucket });
      // The first write makes a volume. The master then warms up for some seconds, which the second waits out.
      const probe = { Bucket, Key: 'probe' };
      const write = () => s3.putObject({ ...probe, Body: Buffer.alloc(4096) }).catch(() => false);
      await until(write);
      await until(write);
      await s3.deleteObject(probe);
    },
    objects: async () => (await s3.listObjectsV2({ Bucket })).Contents ?? [],
    async stop() {
      weed.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}

(hasSeaweed ? describe : describe.skip)('photos in an S3 bucket', () => {
  const installed = installationForEachTest();
  let store;
  beforeAll(async () => {
    store = await startSeaweed();
    await store.ready();
  });
  afterAll(() => store.stop());

  test('a wrong key stops the server at start', async () => {
    const { exitCode, output } = await installed.run('server', [], {
      ...store.settings,
      S3_SECRET_ACCESS_KEY: 'wrong',
    });
    expect([exitCode, output]).toEqual([1, expect.stringContaining('S3_BUCKET')]);
  });

  test('a server killed in mid-upload leaves no object for good', async () => {
    const server = await installed.start(store.settings);
    const stand = await installed.standOn(server);
    const vehicle = await stand.vehicleIn('claimed');
    const db = await installed.connect();
    const saving = `FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;
    await db.transaction(async (lockHolder) => {
      await lockHolder.query('SELECT FROM vehicles FOR UPDATE');
      stand.addPhoto(vehicle).catch(() => undefined);
      await until(async () => (await db.query(`SELECT ${saving}`)).length > 0);
      await server.stop('SIGKILL');
      await db.query(`SELECT pg_terminate_backend(pid, 10000) ${saving}`);
    });
    expect(await store.objects()).toHaveLength(2);

    await db.query(`UPDATE open_uploads SET "startedAt" = now() - interval '61 minutes'`);
    await clearAbandonedUploads({ db, photos: await openBucket(store.settings) });
    expect(await store.objects()).toEqual([]);
  });

  test('they are stored, read through another server and purged; a stopped store gets a clear error', async () => {
    const servers = await Promise.all([installed.start(store.settings), installed.start(store.settings)]);
    const stand = await installed.standOn(servers[0]);
    const { photoUrls } = await stand.addPhoto(await stand.vehicleIn('handed_over', { minutesAgo: 40 }));
    const reply = await fetch(servers[1].url + photoUrls[0], {
      headers: { Authorization: `Bearer ${stand.manager.accessToken()}` },
    });
    expect(await sharp(Buffer.from(await reply.arrayBuffer())).metadata()).toMatchObject({
      format: 'jpeg',
      width: 640,
    });
    expect(await store.objects()).toHaveLength(2);
    expect(existsSync(installed.environment.PHOTO_DIR)).toBe(false);

    const clock = { now: () => addMs(new Date().toISOString(), 800 * DAY_MS) };
    await purgeOldHistory({ db: await installed.connect(), photos: await openBucket(store.settings), clock });
    expect(await store.objects()).toEqual([]);

    await store.stop();
    await expect(stand.addPhoto(await stand.vehicleIn('claimed'))).rejects.toThrow(/503.*photos_unavailable/);
  });
});
