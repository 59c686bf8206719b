import { activityWords, i18n, translator } from '@keystand/shared';
import { dataOf } from '../../support/client';
import { serverForFile } from '../../support/jest-server';
import { mountedEndpoints, prepare, send } from './requests';

const server = serverForFile();

/** What only a manager may send, and yet changes nothing that Admin holds. */
const notAdmin = [
  'POST /users/me/email',
  'POST /users/:id/code',
  'POST /employees/import/preview',
  'POST /bank/statements/preview',
  'POST /payments/:id/withdraw',
  'POST /flags/:id/close',
  'POST /flags/close',
  'POST /vehicles/:id/validation/credit',
  'POST /statements/send',
];
const ownAccount = /^(PATCH|DELETE) \/users\//;

const mustLog = Object.entries(mountedEndpoints)
  .filter(([name, { method, access, media }]) =>
    method === 'get'
      ? access !== 'public' && media && !/event-stream|image/.test(media)
      : (access === 'manager' || ownAccount.test(name)) && !notAdmin.includes(name),
  )
  .map(([name]) => name);

/** Every value that the database holds under a name that sounds secret. */
async function secrets() {
  const columns = await server.db.query(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND data_type = 'text' AND column_name ~* 'secret|hash|payload|link|pin'`,
  );
  const selects = columns.map(
    (column) => `SELECT "${column.column_name}" COLLATE "C" AS value FROM ${column.table_name}`,
  );
  return (await server.db.query(selects.join(' UNION '))).flatMap(({ value }) => value || []);
}

const fieldsIn = (value) =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [
        ...(Array.isArray(value) ? [] : [key]),
        ...fieldsIn(inner),
      ])
    : [];

test.each(mustLog)('%s is in Activity, in words, under its author and without a secret', async (name) => {
  const { stand, request } = await prepare(server, name);
  const [{ last }] = await server.db.query('SELECT coalesce(max(id), 0) AS last FROM activity');
  const earlierSecrets = await secrets();
  expect((await send(server, name, request, stand.manager)).status).toBeLessThan(300);

  const reader = await stand.addPerson('manager', 'Rae Audit');
  const entries = (await dataOf(reader.get('/activity'))).items.filter(({ id }) => id > last);
  expect(new Set(entries.map(({ byUserId }) => byUserId))).toEqual(new Set([stand.manager.id]));
  const logged = JSON.stringify(entries);
  expect([...earlierSecrets, ...(await secrets())].filter((secret) => logged.includes(secret))).toEqual([]);

  const keys = entries.flatMap(({ subject, before, after }) => [
    `activity.subject.${subject}`,
    ...fieldsIn([before, after]).map((field) => `activity.field.${field}`),
    ...(subject === 'export' ? [`activity.value.file.${after.file}`] : []),
  ]);
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
  const formats = { locale: 'en', money: String, day: String, dateTime: String };
  const words = entries.map((entry) => activityWords(entry, formats, translator('en')));
  expect(JSON.stringify(words)).not.toMatch(/\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(?!@)|\[object/);
});
