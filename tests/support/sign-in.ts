import { clientFor, dataOf } from './client';

/** Signs in through the API with the code that arrives by e-mail. */
export async function signInByMail({ url, mailbox }, email, fields = {}) {
  const mail = mailbox.next(email);
  await dataOf(clientFor(url).post('/auth/code', { email }));
  return dataOf(clientFor(url).post('/auth/verify', { email, code: (await mail).code, ...fields }));
}
