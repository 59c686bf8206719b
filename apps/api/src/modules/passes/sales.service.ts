import {
  dayInZone,
  earliest,
  foldPlate,
  formatMoment,
  idFrom,
  type Language,
  latest,
  type Ledger,
  type PassDays,
  type PassDetail,
  type PassEndingInput,
  type PassInput,
  passNeedsManager,
  type PassTerms,
  refundPass,
  Refusal,
  sellPass,
  shiftDay,
  supplyFrom,
  translator,
} from '@keystand/shared';
import { type EntityManager, IsNull } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { EmployeeEntity } from '../../database/entities/employees.entity';
import { PassEntity } from '../../database/entities/passes.entity';
import { PaymentEntity } from '../../database/entities/payments.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { adminWrite } from '../admin/admin.service';
import { withApproval } from '../approvals/approvals.service';
import { issueDocuments } from '../ledger/documents.repository';
import { findSite } from '../sites/sites.service';
import { findTenant } from '../tenants/tenants.service';
import { reviewPassOf } from '../vehicles/commands.service';
import { findOverlapping } from './passes.repository';
import { readPass } from './passes.service';

/** A car that is on site gains, keeps or loses its cover as its holder's passes change. */
async function reviewCarsOf(context: Context, manager: EntityManager, user: Requester, pass: PassTerms) {
  const open = await manager.find(VehicleEntity, {
    select: { id: true, plate: true, employeeId: true },
    where: { siteId: pass.siteId, handedOverAt: IsNull() },
    order: { claimedAt: 'ASC' },
  });
  const own = open.filter(({ plate, employeeId }) =>
    pass.plate ? foldPlate(plate) === foldPlate(pass.plate) : employeeId === pass.employeeId,
  );
  for (const { id } of own) await reviewPassOf(context, manager, id, user.id);
}

interface Booking extends Ledger {
  /** The days that are sold or given up. */
  days: PassDays;
  at: string;
  language: Language;
}

/** Stores a sale or a refund with its tax document, whose series stays locked until the commit. */
export async function bookPass(
  manager: EntityManager,
  { id: passId, siteId, taxRatePct }: PassTerms,
  booking: Booking,
) {
  const { lines, movements, days, at, language } = booking;
  await manager.insert(
    BillLineEntity,
    lines.map((line) => ({ ...line, passId })),
  );
  await manager.insert(
    PaymentEntity,
    movements.map((row) => ({ ...row, passId, recordedAt: at })),
  );

  const [from, to] = [days.firstDay, days.lastDay].map((day) => formatMoment(day, 'UTC', language, 'date'));
  const description = translator(language)('passes.sold', { from, to });
  const supply = supplyFrom(booking, { subjectId: passId, at, taxRatePct });
  const described = supply.lines.map((line) => (line.kind === 'pass' ? { ...line, description } : line));
  await issueDocuments(manager, siteId, [{ ...supply, lines: described }], at);
}

async function requireParties(
  manager: EntityManager,
  orgId: string,
  { siteId, employeeId, tenantId }: PassInput,
) {
  if (
    employeeId &&
    !(await manager.existsBy(EmployeeEntity, { id: employeeId, orgId, archivedAt: IsNull() }))
  )
    throw new Refusal('employee_not_found');
  if (tenantId && !(await findTenant(manager, orgId, tenantId)).siteIds.includes(siteId))
    throw new Refusal('tenant_not_at_site');
}

/** A repeat gets the pass that the first request made, so the money is booked once. */
export function issuePass(context: Context, user: Requester, input: PassInput, language: Language) {
  const { siteId, employeeId = null, plate = null, tenantId = null, firstDay, lastDay, payment } = input;
  const id = newRecordId(user, input.requestId);
  requireSite(user, siteId);
  return adminWrite(context, user, { subject: 'pass', verb: 'create' }, async (manager) => {
    if (await manager.existsBy(PassEntity, { id })) return readPass(manager, user, id);

    const at = context.clock.now();
    const site = await findSite(manager, user.orgId, siteId);
    if (!site.passPrice) throw new Refusal('no_pass_price');
    if (user.role !== 'manager' && passNeedsManager(input, dayInZone(at, site.timezone)))
      throw new Refusal('pass_needs_manager');
    await requireParties(manager, user.orgId, input);

    const price = { ...site.passPrice, monthlyMinor: input.monthlyMinor ?? site.passPrice.monthlyMinor };
    const holder = { employeeId, plate, plateKey: plate && foldPlate(plate) };
    const pass = { ...price, ...holder, id, siteId, tenantId, firstDay, lastDay, createdAt: at };
    const other = await findOverlapping(manager, pass);
    if (other) throw new Refusal('pass_overlaps', { passId: other.id, lastDay: other.lastDay });
    const sale =
      payment && sellPass(pass, payment, site, { id: idFrom(`${id} sale`), byUserId: user.id, at });

    await manager.insert(PassEntity, pass);
    await reviewCarsOf(context, manager, user, pass);
    if (sale) await bookPass(manager, pass, { ...sale, days: pass, at, language });
    return readPass(manager, user, id);
  });
}

/** A repeat changes nothing, while a second refund for the same days is refused. */
export async function endPass(
  context: Context,
  user: Requester,
  passId: string,
  input: PassEndingInput,
  language: Language,
) {
  const id = newRecordId(user, input.requestId);
  function decide(pass: PassDetail, approvedBy: string) {
    const lastDay = latest(input.lastDay, shiftDay(pass.firstDay, -1));
    const isRefund = input.refundMinor > 0;
    if (pass.ledger.movements.some((row) => row.id === id) || (!isRefund && lastDay === pass.lastDay))
      return null;
    if (lastDay >= pass.lastDay) throw new Refusal('pass_ended', { lastDay: pass.lastDay });
    const at = context.clock.now();
    const refund =
      isRefund && refundPass(pass, pass.ledger, input, { id, byUserId: user.id, at, approvedBy });
    return { lastDay, at, refund };
  }

  // The PIN is checked on a trial run: counting its tries takes a connection, which a transaction must not wait for.
  const seen = await readPass(context.db.manager, user, passId);
  const endedBy = await withApproval(context, user, input, (approver) => {
    decide(seen, approver);
    return approver;
  });
  return adminWrite(context, user, { subject: 'pass', verb: 'update' }, async (manager) => {
    const pass = await readPass(manager, user, passId);
    const ending = decide(pass, endedBy);
    if (!ending) return pass;

    const { lastDay, at, refund } = ending;
    await manager.update(PassEntity, passId, { lastDay, endedBy, heldUntil: earliest(at, pass.endsAt) });
    await reviewCarsOf(context, manager, user, pass);
    const days = { firstDay: shiftDay(lastDay, 1), lastDay: pass.lastDay };
    if (refund) await bookPass(manager, pass, { ...refund, days, at, language });
    return readPass(manager, user, passId);
  });
}
