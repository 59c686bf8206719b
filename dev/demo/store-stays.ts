import { needsDocument, type Outcome, photoUrl, supplyOf } from '@keystand/shared';
import type { EntityManager, EntitySchema } from 'typeorm';
import { BillLineEntity } from '../../apps/api/src/database/entities/bill-lines.entity';
import { FlagEntity } from '../../apps/api/src/database/entities/flags.entity';
import { PaymentEntity } from '../../apps/api/src/database/entities/payments.entity';
import { PhotoEntity } from '../../apps/api/src/database/entities/photos.entity';
import { StateEventEntity } from '../../apps/api/src/database/entities/state-events.entity';
import { VehicleEntity } from '../../apps/api/src/database/entities/vehicles.entity';
import { insertFromJson } from '../../apps/api/src/database/sql';
import { issueDocuments } from '../../apps/api/src/modules/ledger/documents.repository';
import { outcomeRows } from '../../apps/api/src/modules/vehicles/outcomes.repository';
import { pictureIdOf } from './car-pictures';

/** Stores played stays as the server would have, each with a picture of its car. */
export async function storeStays(db: EntityManager, stays: Outcome[][]) {
  const insert = async <Row>(entity: EntitySchema<Row>, rows: Partial<Row>[]) => {
    if (rows[0]) await db.query(insertFromJson(entity, rows[0], '$1'), [JSON.stringify(rows)]);
  };
  const rowsByStay = stays.map((stay) => stay.map((outcome) => outcomeRows(outcome, outcome.stamp.at)));
  const vehicles = rowsByStay.flatMap((stay) => stay.slice(-1)).map(({ vehicle }) => vehicle);
  const steps = rowsByStay.flat();

  await insert(
    VehicleEntity,
    vehicles.map((vehicle) => ({ ...vehicle, photoUrls: [photoUrl(vehicle.id, vehicle.id)] })),
  );
  await insert(
    PhotoEntity,
    vehicles.map(({ id, colour, createdBy, claimedAt }) => ({
      id,
      vehicleId: id,
      fileId: pictureIdOf(colour),
      stage: 'claim' as const,
      takenBy: createdBy,
      takenAt: claimedAt,
    })),
  );
  await insert(
    StateEventEntity,
    steps.flatMap(({ events }) => events),
  );
  await insert(
    PaymentEntity,
    steps.flatMap(({ movements }) => movements),
  );
  await insert(
    BillLineEntity,
    steps.flatMap(({ lines }) => lines),
  );
  await insert(
    FlagEntity,
    steps.flatMap(({ flags }) => flags),
  );

  const charges = stays.flat().filter((outcome) => needsDocument(supplyOf(outcome)));
  for (const outcome of charges.sort((a, b) => a.stamp.at.localeCompare(b.stamp.at))) {
    await issueDocuments(db, outcome.vehicle.siteId, [supplyOf(outcome)], outcome.stamp.at);
  }
}
