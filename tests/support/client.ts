import supertest from 'supertest';

/** `get`, `post`, `put`, `patch` and `delete` as supertest requests; the second argument is the query or the body. */
export function clientFor(url, accessToken = () => undefined) {
  const call = (method) => (path, input) => {
    const request = supertest(url)[method](path);
    const token = accessToken();
    if (token) request.auth(token, { type: 'bearer' });
    if (input === undefined) return request;
    return method === 'get' ? request.query(input) : request.send(input);
  };
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

/** The data of a reply that must succeed. */
export async function dataOf(request) {
  const { status, body } = await request;
  if (!body.success)
    throw new Error(`${request.method} ${request.url} answered ${status}: ${JSON.stringify(body)}`);
  return body.data;
}

/** A reply's status and error code, such as `409 token_in_use`. */
export async function refusalOf(request) {
  const { status, body } = await request;
  return `${status} ${body.code}`;
}
