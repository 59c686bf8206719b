import { hashSync } from 'bcryptjs';
import { statementOf } from '../../support/bank-statement';
import { dataOf } from '../../support/client';
import { connectBank, owing1210, startQr } from '../../support/payments';

const providerRef = '716500000001';

async function confirmedByHand(stand) {
  await connectBank(stand);
  const { id } = await dataOf(startQr(stand, await owing1210(stand)));
  const payment = await dataOf(stand.supervisor.post(`/payments/${id}/confirm`, { providerRef }));
  return { ...payment, day: payment.paidAt.slice(0, 10) };
}

export const bankStatementRoutes = {
  'POST /bank/statements/preview': [
    'manager',
    'own',
    async (stand) => {
      const { day } = await confirmedByHand(stand);
      return { body: {}, file: ['file', statementOf([[day, providerRef, 121]]), 'statement.csv'] };
    },
  ],
  'POST /bank/statements': [
    'manager',
    'organisation',
    async (stand) => {
      const { id: paymentId, day, amountMinor } = await confirmedByHand(stand);
      const transfers = [{ paymentId, reference: null, providerRef, amountMinor, day, reportedAtMost: 1 }];
      return { body: { siteIds: [stand.site.id], transfers, period: { from: day, to: day } } };
    },
  ],
  'POST /payments/:id/withdraw': [
    'manager',
    'site',
    async (stand) => {
      const body = { note: 'Not at the bank', pin: '4711', approverId: stand.manager.id };
      await stand.setPinHash(hashSync(body.pin, 4));
      return { params: { id: (await confirmedByHand(stand)).id }, body };
    },
  ],
};
