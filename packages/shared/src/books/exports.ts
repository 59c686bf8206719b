import { z } from 'zod';

export const exportFormats = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof exportFormats)[number];

export const exportMedia: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Spread into the query of an endpoint that exports a table. */
export const exportQuery = { format: z.enum(exportFormats).default('csv') };

/** Spread into an endpoint that exports a table. */
export const exportReply = {
  media: Object.values(exportMedia).join(),
  reply: z.custom<ArrayBuffer>(),
};
