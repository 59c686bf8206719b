import { faker } from '@faker-js/faker/locale/en_IN';
import { OrganisationEntity } from '../../apps/api/src/database/entities/organisations.entity';
import type { Context } from '../../apps/api/src/shared/context';
import { addDemoActivity } from './activity';
import { storeCarPictures } from './car-pictures';
import { closeDemoBooks } from './cash-ups';
import { addDemoFloor } from './floor';
import { addDemoGuests } from './guests';
import { addDemoKeyChecks } from './key-checks';
import { createDemoOrganisation, DEMO_ORGANISATION_ID } from './organisation';
import { setUpPasses } from './passes';
import { addDemoStatements } from './statements';
import { storeStays } from './store-stays';
import { setUpTenants } from './tenants';
import { finishedStays, openStays } from './traffic';

/** Adds the demo organisation unless it is there: two sites, cars in every stage and five weeks of history. */
export async function seedDemo(context: Context) {
  const { db, photos, clock } = context;
  await storeCarPictures(photos);
  if (await db.manager.existsBy(OrganisationEntity, { id: DEMO_ORGANISATION_ID })) return;

  const now = clock.now();
  faker.seed(7);
  const [tower] = await db.transaction(async (transaction) => {
    const stands = await createDemoOrganisation(transaction, faker, now);
    for (const staffed of stands) {
      const leased = { ...staffed, tenants: await setUpTenants(transaction, staffed) };
      const stand = { ...leased, passes: await setUpPasses(transaction, leased, now) };
      await storeStays(transaction, [
        ...finishedStays(faker, stand, now, 35, 35),
        ...openStays(faker, stand, now, 14),
      ]);
      await addDemoKeyChecks(transaction, stand.site.id, stand.supervisor.id, now);
    }
    await addDemoGuests(transaction, now);
    await addDemoFloor(transaction);
    await closeDemoBooks(transaction, faker, now);
    return stands;
  });
  await addDemoActivity(context, tower);
  await addDemoStatements(context, tower);
  await db.query('ANALYZE');
}
