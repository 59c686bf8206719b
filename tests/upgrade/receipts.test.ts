import { stayReference } from '@keystand/shared';
import { dataOf } from '../support/client';
import { company, registerOf, reportFiguresOf } from '../support/tax';
import { startUpgradedServer } from './release';

let server;
beforeAll(async () => {
  server = await startUpgradedServer();
});
afterAll(() => server.stop());

test('a released stay keeps its number, and the register agrees with each day’s report', async () => {
  const { id, siteId, receiptNumber } = await server.vehicle('PARTSKIP');
  expect(receiptNumber).toBe(stayReference(id));
  const found = await dataOf(server.manager.get('/vehicles/history', { siteId, receipt: receiptNumber }));
  expect(found.items).toMatchObject([{ id }]);

  for (const { day, feeMinor, taxMinor } of (await server.report()).days) {
    expect(reportFiguresOf(await registerOf(server.manager, { from: day, to: day }))).toMatchObject({
      feeMinor,
      taxMinor,
    });
  }
});

test('a released receipt can be replaced by the first numbered one', async () => {
  const { id, receiptNumber } = await server.vehicle('QRCASH');
  expect(await dataOf(server.manager.put(`/vehicles/${id}/buyer`, company))).toMatchObject([
    { number: receiptNumber },
    { number: expect.stringMatching(/^C\d\/\d+\/00001$/), original: { number: receiptNumber } },
    { number: expect.stringMatching(/^R\d\/\d+\/00001$/), buyer: company },
  ]);
});
