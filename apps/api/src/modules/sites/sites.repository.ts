import type { SiteWithServices } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { IS_ON_BOARD } from '../../database/entities/vehicles.entity';

/** A claim can land in the very moment that its site or service is deleted. That car must stay in reach. */
const isListed = (table: 'site' | 'service') =>
  `(${table}."archivedAt" IS NULL OR EXISTS (
    SELECT FROM vehicles WHERE "siteId" = site.id AND "${table}Id" = ${table}.id AND (${IS_ON_BOARD})))`;

const HAS_RECORDS = `(
  EXISTS (SELECT FROM vehicles WHERE "siteId" = $1 AND "handedOverAt" IS NOT NULL)
  OR EXISTS (SELECT FROM cash_ups WHERE "siteId" = $1)
  OR EXISTS (SELECT FROM payments WHERE "siteId" = $1 AND "cashUpId" IS NULL))`;

const sitesWhere = (condition: string) => `
  SELECT id, "orgId", name, zones, capacities, timezone, active, "pickupPoint", payee, "cardsEnabled", "tipsEnabled", "cashRoundingMinor",
    country, "legalName", address, "taxId", "serviceCode", "taxParts", "financialYearStart", "passPrice",
    EXISTS (SELECT FROM passes WHERE "siteId" = site.id) AS "hasPasses", ARRAY(
    SELECT to_jsonb(service) - 'archivedAt' || jsonb_build_object('tariff',
      to_jsonb(tariff) - 'archivedAt' - 'orgId' || jsonb_build_object('timezone', site.timezone))
    FROM services service JOIN tariffs tariff ON tariff.id = service."tariffId"
    WHERE service."siteId" = site.id AND ${isListed('service')} ORDER BY service.name) AS services, ARRAY(
    SELECT to_jsonb(tenant) FROM (
      SELECT id, name, "formerNames", "visitorCover", "paysForEmployees", "deskMayValidate" FROM tenants
      WHERE "orgId" = site."orgId" AND "mergedInto" IS NULL AND site.id = ANY("siteIds") ORDER BY name) tenant) AS tenants
  FROM sites site WHERE id = ANY($1) AND ${condition} ORDER BY name`;

export const findSitesWithServices = (manager: EntityManager, siteIds: string[]) =>
  manager.query<SiteWithServices[]>(sitesWhere(isListed('site')), [siteIds]);

export const findDeletedSites = (manager: EntityManager, siteIds: string[]) =>
  manager.query<SiteWithServices[]>(sitesWhere(`NOT ${isListed('site')}`), [siteIds]);

export const hasRecords = async (manager: EntityManager, siteId: string) =>
  (await manager.query<object[]>(`SELECT WHERE ${HAS_RECORDS}`, [siteId])).length > 0;
