import {
  balanceFlags,
  customerName,
  type DocumentDraft,
  flagIf,
  type Outcome,
  foldPlate,
  searchKey,
  settlementsOf,
  supplyOf,
  transferKeyOf,
  type Vehicle,
} from '@keystand/shared';
import type { EntityManager, EntitySchema } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { CommandEntity } from '../../database/entities/commands.entity';
import { EmployeeEntity, type EmployeeRow } from '../../database/entities/employees.entity';
import { FlagEntity } from '../../database/entities/flags.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { PhotoEntity, type PhotoRow } from '../../database/entities/photos.entity';
import { ReplacedTicketEntity } from '../../database/entities/replaced-tickets.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';
import { TaxDocumentEntity } from '../../database/entities/tax-documents.entity';
import { VehicleEntity, type VehicleRow } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';
import { insertFromJson, updateFromJson } from '../../database/sql';
import { type ChangeNotice, CHANNEL } from '../../shared/change-feed';
import { draftDocuments } from '../ledger/documents.repository';
import type { Origin } from './origin';
import { type CommandResult, commandRow } from './repeats';

export interface Decision extends Outcome {
  photo?: PhotoRow;
  /** Someone typed in at the desk, who is added only if the claim is. */
  newEmployee?: EmployeeRow;
  /** For a change that issues documents though it leaves the ledger alone. */
  documents?: DocumentDraft[];
}

/** The name's key is followed by that of its last word, so that a short search finds surnames too. */
function vehicleRow(vehicle: Vehicle): VehicleRow {
  const name = customerName(vehicle);
  const nameKey = `${searchKey(name)} ${searchKey(name.slice(name.lastIndexOf(' ') + 1))}`;
  const methodKeys = vehicle.state === 'handed_over' ? settlementsOf(vehicle) : [];
  return { ...vehicle, plateKey: foldPlate(vehicle.plate), nameKey, methodKeys };
}

/** An outcome as the rows of each table. */
export function outcomeRows(
  { vehicle, events, flags, lines, movements, stamp }: Outcome,
  recordedAt: string,
) {
  return {
    vehicle: vehicleRow(vehicle),
    events: events.map((event) => ({ ...event, recordedAt })),
    flags: flags.map((flag) => ({ ...stamp, siteId: vehicle.siteId, vehicleId: vehicle.id, ...flag })),
    lines,
    movements: movements.map((row) => ({ ...row, recordedAt, transferKey: transferKeyOf(row) })),
  };
}

function changedFields(before: VehicleRow, after: VehicleRow) {
  const changed = Object.entries(after).filter(([name, value]) => value !== before[name as keyof VehicleRow]);
  return Object.fromEntries(changed);
}

/**
 * Stores a decision and announces it, in one statement, which joins the manager's transaction if that has one. Every
 * other write in it hangs on the vehicle's: if the vehicle is no longer `before`, nothing is stored and this is null.
 */
export async function saveOutcome(
  manager: EntityManager,
  decision: Decision,
  { before, origin, now }: { before: Vehicle | null; origin: Origin | null; now: string },
): Promise<CommandResult | null> {
  const { vehicle, stamp, photo, newEmployee } = decision;
  const payment = decision.movements.at(-1);
  const result = { vehicle, paymentId: payment?.id ?? null };
  const forAuthor = origin !== null && origin.authorId !== origin.sender.id;
  const { raised, settled } = balanceFlags(before ?? vehicle, vehicle);
  const { flags } = flagIf(forAuthor, decision, { kind: 'sent_for_author', byUserId: origin?.sender.id });
  const rows = outcomeRows({ ...decision, flags: [...flags, ...raised] }, now);
  const documents =
    decision.documents ?? (await draftDocuments(manager, vehicle.siteId, [supplyOf(decision)], now));

  const values: unknown[] = [];
  const bind = (value: unknown) =>
    `$${values.push(typeof value === 'object' ? JSON.stringify(value) : value)}`;
  const writes = [
    before
      ? `${updateFromJson(VehicleEntity, bind(changedFields(vehicleRow(before), rows.vehicle)))}
         WHERE target.id = ${bind(before.id)} AND target.version = ${bind(before.version)}
           AND jsonb_array_length(target."photoUrls") = ${bind(before.photoUrls.length)} RETURNING 1`
      : `${insertFromJson(VehicleEntity, rows.vehicle, bind([rows.vehicle]))} RETURNING 1`,
  ];
  const saved = 'EXISTS (SELECT FROM write0)';
  const insert = <Row>(entity: EntitySchema<Row>, records: Partial<Row>[]) => {
    if (records[0]) writes.push(`${insertFromJson(entity, records[0], bind(records))} WHERE ${saved}`);
  };

  // PostgreSQL runs these from the last to the first, so a series is locked only as the statement ends.
  insert(TaxDocumentEntity, documents);
  insert(StateEventEntity, rows.events);
  insert(FlagEntity, rows.flags);
  if (photo) insert(PhotoEntity, [photo]);
  if (newEmployee) insert(EmployeeEntity, [newEmployee]);
  if (before?.ticketSecret && before.ticketSecret !== vehicle.ticketSecret && !vehicle.continuedAs)
    insert(ReplacedTicketEntity, [
      { secret: before.ticketSecret, vehicleId: before.id, version: before.version },
    ]);
  insert(BillLineEntity, rows.lines);
  insert(PaymentEntity, rows.movements);
  for (const kind of settled) {
    const closing = {
      closedAt: now,
      closedBy: payment?.approvedBy ?? stamp.byUserId,
      closingNote: payment?.note ?? '',
    };
    writes.push(`${updateFromJson(FlagEntity, bind(closing))}
      WHERE "vehicleId" = ${bind(vehicle.id)} AND kind = ${bind(kind)} AND "closedAt" IS NULL AND ${saved}`);
  }
  if (origin?.key) insert(CommandEntity, [commandRow(origin, result)]);

  const standing = before && {
    state: before.state,
    driverId: before.driverId,
    fetchStatus: before.fetchStatus,
    stillToArrive: before.stillToArrive,
    sighting: before.sighting,
  };
  const changes: ChangeNotice[] = [
    { kind: 'vehicle', siteId: vehicle.siteId, vehicleId: vehicle.id, before: standing },
  ];
  if (newEmployee) changes.push({ kind: 'changed', orgId: newEmployee.orgId, topic: 'employees' });
  const announced = await queryPrepared(
    manager,
    `WITH ${writes.map((write, index) => `write${index} AS (${write})`).join(', ')}
     SELECT ${changes.map((change) => `pg_notify('${CHANNEL}', ${bind(change)})`).join(', ')} FROM write0`,
    values,
  );
  return announced.length > 0 ? result : null;
}
