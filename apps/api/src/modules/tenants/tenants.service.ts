import {
  type Creation,
  type Edit,
  isSameValue,
  type ListedTenant,
  mergeEdit,
  NO_TERMS,
  Refusal,
  type Tenant,
  type TenantInput,
  tenantInput,
} from '@keystand/shared';
import { type EntityManager, In, IsNull } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { EmployeeEntity } from '../../database/entities/employees.entity';
import { PassEntity } from '../../database/entities/passes.entity';
import { TenantEntity, type TenantRow } from '../../database/entities/tenants.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newRecordId } from '../../shared/new-record-id';
import { lockEmployees } from '../admin/admin.repository';
import { adminWrite } from '../admin/admin.service';
import { requireNoOpenVehicle } from '../vehicles/open-vehicles';
import { readCommitments } from '../vehicles/validations.repository';
import { type MergeInput, settleSharedCodes } from './shared-codes';
import { countEmployees, findByName, forgetFormerName, hasRunningPass } from './tenants.repository';

const tenantRecord = ({ orgId, mergedInto, archivedAt, ...tenant }: TenantRow): Tenant => tenant;

export async function listTenants(
  { db: { manager } }: Context,
  { orgId }: Requester,
): Promise<ListedTenant[]> {
  const [tenants, counts] = await Promise.all([
    manager.find(TenantEntity, {
      where: { orgId, mergedInto: IsNull(), archivedAt: IsNull() },
      order: { name: 'ASC' },
    }),
    countEmployees(manager, orgId),
  ]);
  return tenants.map((tenant) => ({ ...tenantRecord(tenant), employeeCount: counts.get(tenant.id) ?? 0 }));
}

export async function findTenant(manager: EntityManager, orgId: string, id: string) {
  const tenant = await manager.findOneBy(TenantEntity, { id, orgId, archivedAt: IsNull() });
  if (!tenant) throw new Refusal('not_found');
  return tenantRecord(tenant);
}

/** Saving an employee can add a tenant, so these changes take their turn with the employees' too. */
const tenantWrite = <T>(
  context: Context,
  user: Requester,
  verb: 'create' | 'update' | 'delete',
  change: (manager: EntityManager) => Promise<T>,
) =>
  adminWrite(context, user, { subject: 'tenant', verb }, async (manager) => {
    await lockEmployees(manager, user.orgId);
    return change(manager);
  });

async function saveChanges(
  manager: EntityManager,
  user: Requester,
  before: Tenant,
  changes: Partial<TenantInput>,
) {
  const { id } = before;
  const { name = before.name, siteIds = [] } = changes;
  siteIds.forEach((siteId) => requireSite(user, siteId));
  await manager.update(TenantEntity, id, { ...changes, archivedAt: null });
  if (name !== before.name) {
    await manager.update(TenantEntity, id, { formerNames: [...before.formerNames, before.name] });
    await manager.update(EmployeeEntity, { tenantId: id }, { company: name });
  }
  await forgetFormerName(manager, user.orgId, name);
  return findTenant(manager, user.orgId, id);
}

/** A company that its employees have already made known is the same tenant, and gains these terms. */
export const createTenant = (
  context: Context,
  user: Requester,
  { requestId, ...input }: Creation<TenantInput>,
) =>
  tenantWrite(context, user, 'create', async (manager) => {
    const { orgId } = user;
    const id = newRecordId(user, requestId);
    if (await manager.existsBy(TenantEntity, { id })) return findTenant(manager, orgId, id);

    const known = await findByName(manager, orgId, input.name);
    const isRepeat = requestId !== undefined && isSameValue(known, { ...known, ...input });
    if (known?.siteIds.length && !isRepeat) throw new Refusal('tenant_name_in_use');
    if (!known) await manager.insert(TenantEntity, { ...input, id, orgId });
    return saveChanges(manager, user, known ?? (await findTenant(manager, orgId, id)), input);
  });

export const updateTenant = (
  context: Context,
  user: Requester,
  id: string,
  edit: Edit<Partial<TenantInput>>,
) =>
  tenantWrite(context, user, 'update', async (manager) => {
    const before = await findTenant(manager, user.orgId, id);
    return saveChanges(manager, user, before, mergeEdit(tenantInput, before, edit));
  });

const closed = ({ clock }: Context) => ({ ...NO_TERMS, archivedAt: clock.now() });

export const archiveTenant = (context: Context, user: Requester, id: string) =>
  tenantWrite(context, user, 'delete', async (manager) => {
    await findTenant(manager, user.orgId, id);
    const { open } = await readCommitments(manager, id, context.clock.now());
    await requireNoOpenVehicle(manager, 'tenant', { id: In(open.map((stay) => stay.id)) });
    if (await hasRunningPass(manager, id, context.clock.now())) throw new Refusal('tenant_has_passes');
    await manager.update(TenantEntity, id, closed(context));
    return null;
  });

/** Stays keep the name and cover that they were validated under, and the database bills them to the successor. */
export const mergeTenant = (
  context: Context,
  user: Requester,
  id: string,
  { intoId, joinDuplicates }: MergeInput,
) =>
  tenantWrite(context, user, 'update', async (manager) => {
    if (id === intoId) throw new Refusal('invalid');
    const successor = await findTenant(manager, user.orgId, intoId);
    if (await manager.existsBy(TenantEntity, { id, mergedInto: intoId })) return successor;
    const { name, formerNames } = await findTenant(manager, user.orgId, id);

    await settleSharedCodes(manager, id, { intoId, joinDuplicates }, context.clock.now());
    await manager.update(EmployeeEntity, { tenantId: id }, { company: successor.name });
    await manager.update(TenantEntity, id, { ...closed(context), formerNames: [], mergedInto: intoId });
    await manager.update(TenantEntity, { mergedInto: id }, { mergedInto: intoId });
    await manager.update(TenantEntity, intoId, {
      formerNames: [...successor.formerNames, name, ...formerNames],
    });
    await manager.update(BillLineEntity, { tenantId: id }, { tenantId: intoId });
    await manager.update(PassEntity, { tenantId: id }, { tenantId: intoId });
    return findTenant(manager, user.orgId, intoId);
  });
