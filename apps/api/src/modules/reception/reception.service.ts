import {
  billAt,
  foldPlate,
  hasPlate,
  idFrom,
  type ReceptionAnswer,
  receptionAnswers,
  Refusal,
  searchKey,
  sumBy,
  type TypedCar,
} from '@keystand/shared';
import { In, Not } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { PrivateLinkEntity } from '../../database/entities/private-links.entity';
import type { TenantRow } from '../../database/entities/tenants.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import type { Context } from '../../shared/context';
import { turnAway } from '../../shared/page/secret-link';
import { rateLimit } from '../../shared/rate-limit';
import { validateStay } from '../tenants/validations.service';
import { readCommitments } from '../vehicles/validations.repository';
import { findVisits, type Visit } from './reception.repository';

const PAGE_SIZE = 30;
export const PLATE_ENDING = 3;

const guesses = rateLimit({ name: 'reception-guess', tries: 10, minutes: 15 });

/** The tenant behind a link, or why there is none. */
export async function openReception(context: Context, linkSecret: string, address: string) {
  const closure = await turnAway(context, linkSecret, address);
  if (closure) return closure;
  const [link] = await context.db.manager.find(PrivateLinkEntity, {
    where: { secret: linkSecret },
    relations: { tenant: { organisation: true } },
  });
  const tenant = link?.tenant;
  return tenant?.organisation ? { ...tenant, linkSecret, organisation: tenant.organisation } : 'ended';
}
export type Reception = Exclude<Awaited<ReturnType<typeof openReception>>, string>;

/** A validation is queried once, however often the form is sent. */
const queryId = ({ stay: { id, validation } }: Visit) =>
  idFrom(`query ${id} ${validation.tenantId} ${validation.at}`);

export async function readMonth({ db: { manager }, clock }: Context, { id }: TenantRow, page: number) {
  const now = clock.now();
  const { open, ...billed } = await readCommitments(manager, id, now);
  const found = await findVisits(manager, id, now, { skip: (page - 1) * PAGE_SIZE, take: PAGE_SIZE + 1 });
  const queries = await manager.findBy(FlagEntity, { id: In(found.map(queryId)) });
  const onSite = open.filter(({ customerType }) => customerType === 'visitor');
  return {
    ...billed,
    onSiteCount: onSite.length,
    onSiteMinor: sumBy(onSite, (stay) => billAt(stay, now).tenantMinor),
    hasMore: found.length > PAGE_SIZE,
    visits: found.slice(0, PAGE_SIZE).map((visit) => ({
      ...visit,
      amountMinor: billAt(visit.stay, now).tenantMinor,
      query: queries.find((flag) => flag.id === queryId(visit)),
    })),
  };
}
export type Month = Awaited<ReturnType<typeof readMonth>>;

/** A wrong token, a wrong plate and an employee's car all get one answer, and only a match gives its try back. */
async function findAndValidate(
  context: Context,
  tenant: Reception,
  typed: TypedCar,
): Promise<ReceptionAnswer> {
  const { id: tenantId, orgId, siteIds, linkSecret, visitorCover } = tenant;
  if (!visitorCover) return 'not_covered';
  await guesses.spend(context, linkSecret);
  const ending = foldPlate(typed.plate);
  const isLongEnough = [...ending].length >= PLATE_ENDING;
  const cars = await context.db.manager.findBy(VehicleEntity, {
    siteId: In(siteIds),
    token: searchKey(typed.token),
    state: Not('handed_over'),
    customerType: 'visitor',
  });
  const [car, twin] = cars.filter(
    ({ plate }) =>
      hasPlate(plate) && (isLongEnough ? foldPlate(plate).endsWith(ending) : foldPlate(plate) === ending),
  );
  if (!car || twin) return isLongEnough && !twin ? 'no_match' : 'too_short';

  await guesses.refund(context, linkSecret);
  await validateStay(
    context,
    { vehicleId: car.id, origin: null },
    { orgId, tenantId, validator: 'reception' },
  );
  return 'validated';
}

export const validateVisitor = (context: Context, tenant: Reception, typed: TypedCar) =>
  findAndValidate(context, tenant, typed).catch(
    (error: unknown) =>
      receptionAnswers.find((answer) => error instanceof Refusal && answer === error.code) ??
      Promise.reject(error),
  );

export async function queryVisit(
  { db: { manager }, clock }: Context,
  tenant: TenantRow,
  vehicleId: string,
  note: string | null,
) {
  const at = clock.now();
  const [visit] = await findVisits(manager, tenant.id, at, { vehicleId });
  if (!visit) return 'not_covered';
  const flag = {
    id: queryId(visit),
    kind: 'validation_queried',
    siteId: visit.stay.siteId,
    vehicleId,
    at,
    detail: { tenantName: tenant.name, ...(note && { note }) },
  } as const;
  await manager.createQueryBuilder().insert().into(FlagEntity).values(flag).orIgnore().execute();
  return 'queried';
}
