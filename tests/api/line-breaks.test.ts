import { routes } from '../../apps/api/src/routes';

/** A payee's address is that of its bank account. */
const isProse = (path, name) => /note$|address$/i.test(name) && !path.endsWith('/payee');

const fields = routes.flatMap(({ endpoint: { method, path, body } }) =>
  Object.entries(body?.shape ?? {})
    .filter(([name]) => isProse(path, name))
    .map(([name, schema]) => [`${method} ${path}`, name, schema]),
);

test.each(fields)('%s keeps the lines of its %s', (_route, _name, schema) => {
  expect(schema.parse(' First  line\r\n\n\nSecond line\n')).toBe('First line\n\nSecond line');
});
