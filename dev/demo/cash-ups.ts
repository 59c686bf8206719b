import type { Faker } from '@faker-js/faker';
import {
  addMs,
  applyCommand,
  type CashUp,
  DAY_MS,
  type FlagKind,
  MINUTE_MS,
  newMovement,
} from '@keystand/shared';
import { type EntityManager, LessThan } from 'typeorm';
import { FlagEntity } from '../../apps/api/src/database/entities/flags.entity';
import { PaymentEntity } from '../../apps/api/src/database/entities/payments.entity';
import { UserEntity } from '../../apps/api/src/database/entities/users.entity';
import { VehicleEntity } from '../../apps/api/src/database/entities/vehicles.entity';
import { storeCashUp } from '../../apps/api/src/modules/cash-ups/drawers.service';
import { saveOutcome } from '../../apps/api/src/modules/vehicles/outcomes.repository';

const FLOAT_MINOR = 200_000;
const MISCOUNTS_MINOR = [-10_000, -5000, -2000, -1000, 1000, 2000];

const closingNotes: Partial<Record<FlagKind, string[]>> = {
  skip: ['Agreed with building management', 'Checked, all in order'],
  manual_qr: ['Found on the bank statement'],
  drawer_difference: ['Wrong change given in the evening rush', 'Recounted together, same result'],
};

interface Shift extends Pick<CashUp, 'siteId' | 'userId' | 'cashMinor' | 'terminalMinor'> {
  endedAt: string;
}

const SHIFTS = `
  SELECT "siteId", "takenBy" AS "userId", max("recordedAt") + interval '10 minutes' AS "endedAt",
    coalesce(sum("amountMinor" + "tipMinor") FILTER (WHERE method = 'cash'), 0) AS "cashMinor",
    sum("amountMinor" + "tipMinor") FILTER (WHERE method = 'card') AS "terminalMinor"
  FROM payments JOIN sites ON sites.id = "siteId",
    -- A shift runs into the small hours, so its day turns at five.
    LATERAL (SELECT ("recordedAt" AT TIME ZONE timezone - interval '5 hours')::date AS day) shift
  WHERE day < ($1::timestamptz AT TIME ZONE timezone - interval '6 hours')::date
  GROUP BY 1, 2, day ORDER BY "endedAt"`;

/** A guest who paid by QR had also paid cash to a phone that synced the next day: late cash, and a refund due. */
async function payTwice(db: EntityManager, id: string, now: string) {
  const stay = await db.findOneOrFail(VehicleEntity, {
    where: { settlement: 'qr', handedOverAt: LessThan(addMs(now, -2 * DAY_MS)) },
    order: { handedOverAt: 'DESC' },
  });
  const { paidMinor, lastEventAt, createdBy } = stay;
  const outcome = applyCommand(
    stay,
    { action: 'take_cash', id, receivedMinor: paidMinor, offline: true },
    { byUserId: createdBy, at: lastEventAt },
  );
  await saveOutcome(db, outcome, { before: stay, origin: null, now: addMs(lastEventAt, DAY_MS) });
}

/** Cash for supplies, out of yesterday's drawer at the site that takes cards. */
async function payOut(db: EntityManager, id: string, now: string) {
  const { siteId, takenBy, paidAt } = await db.findOneOrFail(PaymentEntity, {
    where: { method: 'card', paidAt: LessThan(addMs(now, -DAY_MS)) },
    order: { paidAt: 'DESC' },
  });
  const { id: approvedBy } = await db.findOneByOrFail(UserEntity, { role: 'manager' });
  const payout = newMovement(
    { byUserId: takenBy, at: paidAt },
    { id, siteId, kind: 'payout', method: 'cash', amountMinor: -45_000, note: 'Receipt rolls', approvedBy },
  );
  await db.insert(PaymentEntity, { ...payout, recordedAt: paidAt });
}

/** Closes the drawer of each finished shift, now and then a little out, and has the manager deal with older flags. */
export async function closeDemoBooks(db: EntityManager, faker: Faker, now: string) {
  await payTwice(db, faker.string.uuid(), now);
  await payOut(db, faker.string.uuid(), now);
  const shifts = await db.query<Shift[]>(SHIFTS, [now]);
  for (const [index, { siteId, userId, endedAt, cashMinor, terminalMinor }] of shifts.entries()) {
    const miscount = (shifts.length - index) % 7 === 2 ? faker.helpers.arrayElement(MISCOUNTS_MINOR) : 0;
    await storeCashUp(db, {
      id: faker.string.uuid(),
      siteId,
      userId,
      closedBy: userId,
      closedAt: endedAt,
      floatMinor: FLOAT_MINOR,
      countedMinor: FLOAT_MINOR + cashMinor + miscount,
      terminalMinor,
      note: null,
    });
  }

  const manager = await db.findOneByOrFail(UserEntity, { role: 'manager' });
  for (const { id, kind, at } of await db.findBy(FlagEntity, { at: LessThan(addMs(now, -3 * DAY_MS)) })) {
    await db.update(FlagEntity, id, {
      closedAt: addMs(at, faker.number.int({ min: 1380, max: 1500 }) * MINUTE_MS),
      closedBy: manager.id,
      closingNote: faker.helpers.arrayElement(closingNotes[kind] ?? ['Checked, all in order']),
    });
  }
}
