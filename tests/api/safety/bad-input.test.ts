import { z } from 'zod';
import { serverForFile } from '../../support/jest-server';
import { leafPaths, mountedEndpoints, prepare, send, withValueAt } from './requests';
import { routeTable } from './route-table';

const server = serverForFile();

const neverText = ['a\0b', 'x'.repeat(5000)];
const neverJson = [...neverText, 1e30, { a: [null] }, [[1]]];
const neverDates = ['9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '2027-01-01T25:00:00Z'];
/** Some field may well take these; none may fail on them. */
const oddText = [
  '',
  `'"%_\\<`,
  '__proto__',
  '-1',
  '9007199254740991',
  '2000-01-01',
  '2099-12-31T23:59:59-23:59',
];
const oddJson = [...oddText, '\ud800', null, true, -1, 0.5, 2 ** 31, []];

/** Each field that the route declares or the request holds, with its format where it has one. */
function fieldsOf(endpoint, request) {
  const fields = new Map();
  for (const part of ['params', 'query', 'body'].filter((name) => endpoint[name])) {
    for (const path of leafPaths(request[part] ?? {}, [part])) fields.set(path.join('.'), '');
    const schema = z.toJSONSchema(endpoint[part], { io: 'input', unrepresentable: 'any' });
    for (const [name, { format = '' }] of Object.entries((schema.oneOf?.[0] ?? schema).properties)) {
      fields.set(`${part}.${name}`, format);
    }
  }
  return fields;
}

const withInput = Object.keys(routeTable).filter((name) => {
  const { params, query, body } = mountedEndpoints[name];
  return params ?? query ?? body;
});

test.each(withInput)('%s refuses impossible values in every field, and fails on no odd one', async (name) => {
  const endpoint = mountedEndpoints[name];
  let { stand, request } = await prepare(server, name);
  const faults = [];
  for (const [field, format] of fieldsOf(endpoint, request)) {
    const isJson = field.startsWith('body') && !endpoint.upload && !endpoint.form;
    const never = [...(isJson ? neverJson : neverText), ...(format.startsWith('date') ? neverDates : [])];
    for (const value of [...never, ...(isJson ? oddJson : oddText)]) {
      const { status } = await send(
        server,
        name,
        withValueAt(request, field.split('.'), value),
        stand.manager,
      );
      if (status >= 500 || (status < 400 && never.includes(value))) {
        faults.push(`${field} = ${JSON.stringify(value).slice(0, 40)}: ${status}`);
      }
      if (status < 400 && !['get', 'patch'].includes(endpoint.method))
        ({ stand, request } = await prepare(server, name));
    }
  }
  expect(faults).toEqual([]);
});

test.each(withInput.filter((name) => mountedEndpoints[name].body))(
  '%s refuses a body that it cannot read',
  async (name) => {
    const { upload } = mountedEndpoints[name];
    const { stand, request } = await prepare(server, name);
    const statusOf = async (changes) =>
      (await send(server, name, { ...request, ...changes }, stand.manager)).status;
    const asType = (type) => ({ headers: { 'Content-Type': type } });

    expect(await statusOf({ raw: '{"cut": ' })).toBe(400);
    expect(await statusOf({ raw: '[]' })).toBe(400);
    expect(await statusOf({ raw: '['.repeat(20_000) + ']'.repeat(20_000) })).toBe(400);
    expect(await statusOf({ raw: 'name=Ann', ...asType('application/x-www-form-urlencoded') })).toBe(400);
    expect(await statusOf({ raw: '--cut\r\nshort', ...asType('multipart/form-data; boundary=cut') })).toBe(
      400,
    );
    if (upload) {
      expect(await statusOf({ file: [upload.field, Buffer.from([0, 255, 254, 1]), 'file'] })).toBe(400);
      expect(await statusOf({ file: [upload.field, Buffer.alloc(upload.maxBytes + 1), 'file'] })).toBe(413);
    } else {
      expect(await statusOf({ raw: JSON.stringify({ text: 'x'.repeat(2 ** 20) }) })).toBe(413);
      expect(await statusOf({ raw: JSON.stringify({ zones: Array(100_000).fill(0) }) })).toBe(413);
    }
  },
);

test('an address that cannot be decoded, or names nothing, gets the envelope', async () => {
  const answer = async (path) => (await fetch(server.url + path)).json();
  expect(await answer('/vehicles/%E0%A4%A')).toMatchObject({ success: false, code: 'unreadable' });
  expect(await answer('/nowhere')).toEqual({ success: false, code: 'not_found', message: 'Not found' });
});
