import type { Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { SiteRow } from '../../database/entities/sites.entity';
import type { PagedFilter } from './history-period';
import { findHistoryPage } from './history.repository';

const fields = [
  'id',
  'token',
  'plate',
  'make',
  'colour',
  'customerType',
  'visitorName',
  'employeeName',
  'employeeCompany',
  'handedOverAt',
  'billedMinutes',
  'settlement',
  'feeMinor',
  'taxMinor',
  'totalMinor',
  'paidMinor',
  'skip',
] as const;

export interface ExportedStay extends Pick<Vehicle, (typeof fields)[number]> {
  claimed: string;
  handedOver: string;
  takings: Record<'cash' | 'qr', number | null>;
}

const TAKINGS = `(
  SELECT json_build_object(
    'cash', sum("amountMinor") FILTER (WHERE method = 'cash'), 'qr', sum("amountMinor") FILTER (WHERE method = 'qr'))
  FROM payments WHERE "vehicleId" = vehicle.id AND status = 'paid') AS takings`;

/** A moment by the site's clocks, as `2027-03-28 02:20`, which every spreadsheet reads as a date. */
const local = (moment: string) =>
  `to_char("${moment}At" AT TIME ZONE :zone, 'YYYY-MM-DD HH24:MI') AS "${moment}"`;

const BATCH = {
  size: 500,
  columns: [...fields.map((name) => `"${name}"`), local('claimed'), local('handedOver'), TAKINGS].join(', '),
};

export const findExportBatch = (manager: EntityManager, site: SiteRow, filter: PagedFilter) =>
  findHistoryPage<ExportedStay>(manager, site, filter, BATCH);
