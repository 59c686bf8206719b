import {
  currencyDigits,
  mapPrices,
  mapTenantAmounts,
  MAX_PRICE_MINOR,
  Refusal,
  type Tariff,
  type TenantTerms,
} from '@keystand/shared';
import { type EntityManager, type EntitySchema, type FindOptionsWhere, In } from 'typeorm';
import { PassEntity } from '../../database/entities/passes.entity';
import { PastSetupEntity } from '../../database/entities/past-setups.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import { TariffEntity } from '../../database/entities/tariffs.entity';
import { TenantEntity } from '../../database/entities/tenants.entity';

/** The same figure in another currency's minor units. Decimals that it lacks are rounded half up, but never to nothing. */
function sameFigure(minor: number, from: string, to: string) {
  const figure = Math.round((minor * 10 ** currencyDigits(to)) / 10 ** currencyDigits(from));
  if (figure > MAX_PRICE_MINOR) throw new Refusal('price_too_high');
  return minor && Math.max(1, figure);
}

/** Rewrites an organisation's prices for a new currency. Every table that stores a price has a line here. */
export async function keepPricesAsTyped(manager: EntityManager, orgId: string, from: string, to: string) {
  const convert = (minor: number) => sameFigure(minor, from, to);
  async function priced<Row extends object>(
    entity: EntitySchema<Row>,
    where: FindOptionsWhere<Row>,
    pricesOf: (row: Row) => Partial<Row>,
  ) {
    const rows = await manager.findBy(entity, where);
    await manager.save(
      entity,
      rows.map((row) => ({ ...row, ...pricesOf(row) })),
    );
    return rows;
  }

  await priced(SiteEntity, { orgId }, ({ cashRoundingMinor, passPrice }) => ({
    cashRoundingMinor: convert(cashRoundingMinor),
    passPrice: passPrice && { ...passPrice, monthlyMinor: convert(passPrice.monthlyMinor) },
  }));
  await priced(PassEntity, { site: { orgId } }, (pass) => ({ monthlyMinor: convert(pass.monthlyMinor) }));
  const tariffs = await priced(TariffEntity, { orgId }, (tariff) => mapPrices(tariff, convert));
  // A claim that is still on a phone will be priced by one of these.
  await priced(PastSetupEntity, { orgId, subjectId: In(tariffs.map(({ id }) => id)) }, ({ setup }) => ({
    setup: mapPrices(setup as Tariff, convert),
  }));
  const tenants = await priced(TenantEntity, { orgId }, (tenant) => mapTenantAmounts(tenant, convert));
  await priced(PastSetupEntity, { orgId, subjectId: In(tenants.map(({ id }) => id)) }, ({ setup }) => ({
    setup: mapTenantAmounts(setup as TenantTerms, convert),
  }));
}
