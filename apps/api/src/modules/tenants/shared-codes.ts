import { employeeCodeKey, Refusal } from '@keystand/shared';
import { Any, type EntityManager, IsNull } from 'typeorm';
import { EmployeeEntity } from '../../database/entities/employees.entity';
import { PassEntity } from '../../database/entities/passes.entity';
import { isSameName } from '../employees/same-name';

const NAMED = 5;

export interface MergeInput {
  intoId: string;
  joinDuplicates?: boolean;
}

/**
 * Makes way for a merge of two tenants whose employees share codes. One person under both becomes the successor's
 * record, once the manager agrees. Two people with one code are for the manager to tell apart.
 */
export async function settleSharedCodes(
  manager: EntityManager,
  id: string,
  { intoId, joinDuplicates }: MergeInput,
  now: string,
) {
  const staffOf = (tenantId: string) =>
    manager.find(EmployeeEntity, {
      select: { id: true, employeeCode: true, name: true, verified: true },
      where: { tenantId, archivedAt: IsNull() },
      order: { employeeCode: 'ASC' },
    });
  const successors = new Map(
    (await staffOf(intoId)).map((kept) => [employeeCodeKey(kept.employeeCode), kept]),
  );
  const pairs = (await staffOf(id)).flatMap((old) => {
    const kept = successors.get(employeeCodeKey(old.employeeCode));
    return kept ? { old, kept } : [];
  });
  if (pairs.length === 0) return;

  const clashes = pairs.filter(({ old, kept }) => !isSameName(old, kept));
  if (clashes.length > 0) {
    const people = clashes
      .slice(0, NAMED)
      .map(({ old, kept }) => `${old.employeeCode}: ${old.name}, ${kept.name}`);
    throw new Refusal('employee_codes_clash', { count: clashes.length, people: people.join('\n') });
  }
  if (!joinDuplicates) {
    const people = pairs.slice(0, NAMED).map(({ kept }) => `${kept.employeeCode}: ${kept.name}`);
    throw new Refusal('employees_listed_twice', { count: pairs.length, people: people.join('\n') });
  }

  const keptIds = new Map(pairs.map(({ old, kept }) => [old.id, kept.id]));
  const oldIds = [...keptIds.keys()];
  const vouchedFor = pairs.flatMap(({ old, kept }) => (old.verified && !kept.verified ? kept.id : []));
  await manager.update(EmployeeEntity, { id: Any(vouchedFor) }, { verified: true });
  for (const pass of await manager.findBy(PassEntity, { employeeId: Any(oldIds) }))
    await manager.update(PassEntity, pass.id, { employeeId: keptIds.get(pass.employeeId ?? '') });
  await manager.update(EmployeeEntity, { id: Any(oldIds) }, { archivedAt: now });
}
