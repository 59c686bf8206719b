import { randomUUID } from 'node:crypto';
import { clientFor, dataOf } from '../../support/client';
import { owing1210 } from '../../support/payments';
import { expectConsecutive, registerOf } from '../../support/tax';
import { installationForEachTest, until } from './installed';

const installed = installationForEachTest();

test('twenty handovers at once on two servers, one of them killed, leave no gap or repeat', async () => {
  const [staying, doomed] = await Promise.all([installed.start(), installed.start()]);
  const stand = await installed.standOn(staying);
  const stays = await Promise.all(Array.from({ length: 20 }, () => owing1210(stand)));
  const payments = stays.map((stay) => ({ stay, id: randomUUID() }));
  const payAll = (some, { url }) =>
    some.map(({ stay, id }) =>
      dataOf(stand.payCash(stay, { id }, clientFor(url, stand.supervisor.accessToken))),
    );
  const waiting = () =>
    installed.query(
      `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' ORDER BY query_start`,
    );

  // Foreign keys are checked last, so the doomed server's first payment waits here with its number already taken.
  let lost, made;
  await (
    await installed.connect()
  ).transaction(async (lockHolder) => {
    await lockHolder.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [stand.supervisor.id]);
    lost = Promise.allSettled(payAll(payments.slice(0, 10), doomed));
    await until(async () => (await waiting()).length === 10);
    const cutOff = (await waiting()).slice(0, 5);
    made = Promise.all(payAll(payments.slice(10), staying));
    await until(async () => (await waiting()).length === 20);

    await doomed.stop('SIGKILL');
    // PostgreSQL may roll a dead client's statement back, or finish it with nobody to tell. Half go each way.
    for (const { pid } of cutOff) await installed.query('SELECT pg_terminate_backend($1)', [pid]);
    await until(async () => (await waiting()).length <= 15);
  });
  await made;
  expect((await lost).map(({ status }) => status)).toEqual(Array(10).fill('rejected'));
  await Promise.all(payAll(payments.slice(0, 10), staying));

  const numbers = await Promise.all(stays.map(async (stay) => (await stand.read(stay)).receiptNumber));
  expectConsecutive(numbers);
  const { entries } = await registerOf(stand.manager);
  expect(entries.map((entry) => entry.Number).sort()).toEqual(numbers.sort());
});
