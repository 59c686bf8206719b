import { addMs, MINUTE_MS } from '@keystand/shared';
import { clientFor, dataOf } from '../support/client';
import { signInByMail } from '../support/sign-in';

/** Signs each of a server's users in. It gives them by role, with their site and a maker of claims from 130 minutes ago. */
export async function signInStaff(server) {
  const people = {};
  for (const { email } of server.users) {
    const session = await signInByMail(server, email);
    const accessToken = () => session.accessToken;
    people[session.user.role] = {
      ...session.user,
      session,
      accessToken,
      ...clientFor(server.url, accessToken),
    };
  }
  const [site] = await dataOf(people.supervisor.get('/sites'));

  let claims = 0;
  const claimBody = (fields = {}) => ({
    siteId: site.id,
    serviceId: site.services[0].id,
    token: `c${++claims}`,
    plate: `ka ${1000 + claims}`,
    customerType: 'visitor',
    visitorName: 'Ann Lee',
    visitorPhone: '+91 98450 12345',
    occurredAt: addMs(new Date().toISOString(), -130 * MINUTE_MS),
    ...fields,
  });
  return { people, site, claimBody };
}
