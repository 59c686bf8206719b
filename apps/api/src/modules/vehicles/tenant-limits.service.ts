import { flagIf, type Outcome, Refusal, reservedMinor, sumBy } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { TenantEntity, type TenantRow } from '../../database/entities/tenants.entity';
import { lockLimit, readCommitments } from './validations.repository';

const overLimit = ({ name }: TenantRow, amountMinor: number, limitMinor: number) =>
  ({
    kind: 'tenant_over_limit',
    amountMinor,
    expectedMinor: limitMinor,
    detail: { tenantName: name },
  }) as const;

/** The highest limit among `terms` counts. Beyond it a validation is refused, or flagged where the desk had no signal. */
export async function holdToLimit(
  manager: EntityManager,
  validated: Outcome,
  terms: TenantRow[],
  offline?: boolean,
) {
  const limitMinor = Math.max(...terms.map(({ monthlyLimitMinor }) => monthlyLimitMinor ?? Infinity));
  const [tenant] = terms;
  if (!tenant || limitMinor === Infinity) return validated;

  const { vehicle, stamp } = validated;
  const payerId = tenant.mergedInto ?? tenant.id;
  await lockLimit(manager, payerId);
  const { billedMinor, open } = await readCommitments(manager, payerId, stamp.at);
  const stays = [vehicle, ...open.filter(({ id }) => id !== vehicle.id)];
  const amountMinor = billedMinor + sumBy(stays, (stay) => reservedMinor(stay, stamp.at));
  if (amountMinor > limitMinor && !offline) throw new Refusal('tenant_limit_reached');
  return flagIf(amountMinor > limitMinor, validated, overLimit(tenant, amountMinor, limitMinor));
}

/**
 * A cover of all has no bound, so a stay that was validated within the limit may end beyond it. This looks once the
 * handover is stored: of two at one instant, the later look sees both, and neither waits for the other.
 */
export async function flagOverrun(manager: EntityManager, { vehicle, lines, stamp }: Outcome) {
  const { id: vehicleId, siteId, validation } = vehicle;
  const charge = lines.find(({ kind, payer }) => kind === 'parking' && payer === 'tenant');
  if (!charge || validation?.cover.kind !== 'all' || validation.by === 'employer') return;

  const find = (id: string) => manager.findOneByOrFail(TenantEntity, { id });
  const named = await find(validation.tenantId);
  const payer = named.mergedInto ? await find(named.mergedInto) : named;
  const limitMinor = payer.monthlyLimitMinor;
  if (!limitMinor || (await manager.existsBy(FlagEntity, { vehicleId, kind: 'tenant_over_limit' }))) return;
  const { billedMinor } = await readCommitments(manager, payer.id, charge.at);
  if (billedMinor > limitMinor)
    await manager.insert(FlagEntity, {
      ...stamp,
      siteId,
      vehicleId,
      ...overLimit(payer, billedMinor, limitMinor),
    });
}
