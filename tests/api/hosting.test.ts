import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const webDirectory = mkdtempSync(join(tmpdir(), 'keystand-web-'));
mkdirSync(join(webDirectory, '_expo'));
writeFileSync(join(webDirectory, 'index.html'), '<title>Keystand</title>');
writeFileSync(join(webDirectory, '_expo/index-1a2b.js'), 'start();'.repeat(500));
afterAll(() => rmSync(webDirectory, { recursive: true }));

const server = serverForFile({
  webDirectory,
  environment: { PUBLIC_URL: 'https://valet.example.com/', CORS_ORIGINS: 'http://localhost:8081' },
});
const http = () => supertest(server.url);

describe('the web app', () => {
  test('the root leads to the app, and any of its pages can be reloaded', async () => {
    expect((await http().get('/')).headers.location).toBe('/app/');
    for (const page of ['/app', '/app/', '/app/sites', '/app/vehicle/7/payment']) {
      const { text, headers } = await http().get(page);
      expect([text, headers['cache-control']]).toEqual(['<title>Keystand</title>', 'no-store']);
      expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    }
  });

  test('a bundle is compressed and cached for good; a missing one is not taken for a page', async () => {
    expect((await http().get('/app/_expo/index-1a2b.js')).headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    expect(await refusalOf(http().get('/app/_expo/index-old.js'))).toBe('404 not_found');
    expect(await refusalOf(http().get('/app/_expo/..%2Findex.html'))).toBe('400 unreadable');
  });
});

test('API replies are not cached, framed or sniffed, and carry the server’s time', async () => {
  server.clock.stopAt('2027-03-10T12:00:00Z');
  expect((await http().get('/health')).headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
    'server-time': String(Date.parse('2027-03-10T12:00:00Z')),
  });
});

test('only a listed origin may call from another address', async () => {
  const allowedFor = async (origin) =>
    (await http().options('/vehicles').set('Origin', origin)).headers['access-control-allow-origin'];
  expect(await allowedFor('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowedFor('https://other.example.com')).toBeUndefined();
});

describe('rate limits', () => {
  const useUp = (name) =>
    server.db.query('UPDATE rate_limits SET points = 600 WHERE key LIKE $1', [`${name}:%`]);

  test('sign-in is limited by the address that the proxy saw, not one that the caller claims', async () => {
    const tryCode = (forwardedFor) =>
      http()
        .post('/auth/verify')
        .set('X-Forwarded-For', forwardedFor)
        .send({ email: 'a@example.com', code: '123456' });
    await tryCode('203.0.113.1');
    await useUp('sign-in');
    const { status, headers } = await tryCode('203.0.113.9, 203.0.113.1');
    expect([status, Number(headers['retry-after']) > 0]).toEqual([429, true]);
    expect(await refusalOf(tryCode('203.0.113.2'))).toBe('401 wrong_code');
  });

  test('uploads are limited for each user', async () => {
    const stand = await createStand(server);
    const vehicle = await stand.vehicleIn('claimed');
    await stand.addPhoto(vehicle);
    await useUp('uploads');
    await expect(stand.addPhoto(vehicle)).rejects.toThrow('too_many_requests');
    expect((await stand.addPhoto(vehicle, { person: stand.manager })).photoUrls).toHaveLength(2);
  });
});
