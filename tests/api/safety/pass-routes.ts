import { hashSync } from 'bcryptjs';
import { dataOf } from '../../support/client';
import { addPass, passBody, setPassPrice } from '../../support/passes';

const days = { firstDay: '2090-01-01', lastDay: '2090-01-31' };
const pin = '4711';

const withPass = (request) => async (stand) => {
  await setPassPrice(stand);
  return request(await addPass(stand, days), stand);
};

export const passRoutes = {
  'GET /passes': ['supervisor', 'site', withPass(({ siteId }) => ({ query: { siteId } }))],
  'GET /sites/:id/passes': ['supervisor', 'site', withPass(({ siteId }) => ({ params: { id: siteId } }))],
  'POST /passes': [
    'supervisor',
    'site',
    async (stand) => {
      await setPassPrice(stand);
      const { id } = await dataOf(
        stand.manager.post('/employees', { employeeCode: 'E7', name: 'Eva Stone' }),
      );
      return { body: passBody(stand, { ...days, employeeId: id }) };
    },
  ],
  'GET /passes/:id': ['supervisor', 'site', withPass(({ id }) => ({ params: { id } }))],
  'POST /passes/:id/ending': [
    'supervisor',
    'site',
    withPass(async ({ id }, stand) => {
      await stand.setPinHash(hashSync(pin, 4));
      return { params: { id }, body: { lastDay: '2090-01-10', refundMinor: 500, note: 'Moving away', pin } };
    }),
  ],
};
