import type { Organisation, Site } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import {
  amount,
  boolean,
  integer,
  json,
  listOf,
  moment,
  nullable,
  primaryId,
  text,
  unread,
  uuid,
} from '../columns';
import { relationsFrom } from '../constraints';

const belongsTo = relationsFrom('sites');

export interface SiteRow extends Site {
  /** Its place among the organisation's sites, which a trigger gives it. It is in each document's number. */
  ordinal?: number;
  /** It had tax details before some edit, so its register stays on offer when they are cleared. */
  hadTaxDetails?: boolean;
  archivedAt: string | null;
  organisation?: Organisation;
}

export const SiteEntity = new EntitySchema<SiteRow>({
  name: 'Site',
  tableName: 'sites',
  columns: {
    id: primaryId,
    orgId: uuid,
    name: text,
    zones: listOf(text),
    capacities: { ...json, default: [] },
    timezone: text,
    active: boolean,
    pickupPoint: nullable(text),
    payee: nullable(json),
    passPrice: nullable(json),
    cardsEnabled: { ...boolean, default: false },
    tipsEnabled: { ...boolean, default: false },
    cashRoundingMinor: { ...amount, default: 0 },
    country: nullable(text),
    legalName: nullable(text),
    address: nullable(text),
    taxId: nullable(text),
    serviceCode: nullable(text),
    taxParts: { ...json, default: [] },
    financialYearStart: nullable(integer),
    ordinal: unread(integer),
    hadTaxDetails: { ...boolean, default: false, select: false },
    archivedAt: nullable(moment),
  },
  relations: { organisation: belongsTo('Organisation', 'orgId') },
  indices: [
    { name: 'sites_organisation', columns: ['orgId'] },
    { name: 'sites_ordinal', columns: ['orgId', 'ordinal'], unique: true },
  ],
});
