import { dayInZone, shiftDay } from '@keystand/shared';
import { dataOf } from '../../support/client';
import { addEmployee } from '../../support/guest';
import { addTenant } from '../../support/tenants';

const ticket = async (stand) => ({ params: { secret: (await stand.vehicleIn('parked')).ticketSecret } });

const owners = {
  '/employees/:id/link': addEmployee,
  '/sites/:id/lobby-link': ({ site }) => site,
  '/tenants/:id/link': addTenant,
};

async function linked(stand, path) {
  const { id } = await owners[path](stand);
  const { secret } = await dataOf(stand.manager.post(path.replace(':id', id), {}));
  return { id, secret };
}

const page = (path) => async (stand) => ({ params: { secret: (await linked(stand, path)).secret } });

function linkRoutes(path, role, subject) {
  const existing = async (stand) => ({ params: { id: (await linked(stand, path)).id } });
  const replacing = (stand) =>
    linked(stand, path).then(({ id, secret }) => ({ params: { id }, body: { replaces: secret } }));
  return {
    [`GET ${path}`]: [role, subject, existing],
    [`POST ${path}`]: [role, subject, replacing],
    [`DELETE ${path}`]: [role, subject, existing],
  };
}

export const guestRoutes = {
  'GET /t/:secret': ['anyone', 'own', ticket],
  'POST /t/:secret': ['anyone', 'own', ticket],
  'POST /t/:secret/booking': [
    'anyone',
    'own',
    async (stand) => ({
      ...(await ticket(stand)),
      body: { day: shiftDay(dayInZone(new Date().toISOString(), stand.site.timezone), 1), time: '17:45' },
    }),
  ],
  'POST /t/:secret/withdrawal': ['anyone', 'own', ticket],
  'POST /t/:secret/payment': ['anyone', 'own', ticket],
  'GET /e/:secret': ['anyone', 'own', page('/employees/:id/link')],
  'GET /lobby/:secret': ['anyone', 'own', page('/sites/:id/lobby-link')],
  'GET /sites/:id/forecast': ['supervisor', 'site', ({ site }) => ({ params: { id: site.id } })],
  ...linkRoutes('/employees/:id/link', 'supervisor', 'organisation'),
  ...linkRoutes('/sites/:id/lobby-link', 'manager', 'site'),
  ...linkRoutes('/tenants/:id/link', 'manager', 'organisation'),
};
