import { dataOf } from '../../support/client';
import { billedStay, issue, monthOfStay, payStatement, statementOf } from '../../support/statements';
import { addTenant } from '../../support/tenants';

async function billed(stand) {
  const tenant = await addTenant(stand);
  return { tenant, siteId: stand.site.id, month: monthOfStay(stand, await billedStay(stand, tenant)) };
}

async function ofTenant(stand) {
  const { tenant, ...query } = await billed(stand);
  return { params: { id: tenant.id }, query };
}

const ofIssued = (build) => async (stand) => {
  const { tenant, month } = await billed(stand);
  await dataOf(issue(stand, month, { early: true }));
  return build(await statementOf(stand, tenant, month), stand);
};

const atLink = ofIssued(({ url }) => ({ params: { secret: url.split('/').at(-1) } }));

export const statementRoutes = {
  'GET /s/:secret': ['anyone', 'own', atLink],
  'GET /s/:secret/export': ['anyone', 'own', atLink],
  'GET /statements/sites': ['manager', 'own', (stand) => addTenant(stand).then(() => ({}))],
  'GET /statements': ['manager', 'site', async (stand) => ({ query: (await ofTenant(stand)).query })],
  'GET /tenants/:id/statement': ['manager', 'site', ofTenant],
  'GET /tenants/:id/statement/export': ['manager', 'site', ofTenant],
  'POST /statements': [
    'manager',
    'site',
    async (stand) => {
      const { tenant, ...body } = await billed(stand);
      return { body: { ...body, tenantIds: [tenant.id], early: true } };
    },
  ],
  'POST /statements/send': ['manager', 'site', ofIssued(({ issued }) => ({ body: { ids: [issued.id] } }))],
  'POST /statements/:id/payments': [
    'manager',
    'site',
    ofIssued(({ issued }) => ({ params: { id: issued.id }, body: { amountMinor: 500, method: 'cheque' } })),
  ],
  'POST /statements/:id/payments/:paymentId/reversal': [
    'manager',
    'site',
    ofIssued(async (statement, stand) => ({
      params: { id: statement.issued.id, paymentId: (await dataOf(payStatement(stand, statement, 500))).id },
      body: { note: 'Bounced' },
    })),
  ],
};
