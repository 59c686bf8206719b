import { z } from 'zod';
import { endpoint } from '../endpoint';
import { inSlices } from '../lists';
import { tableOutline, tablePosition, tableUpload } from '../table-file';
import { employeeInput } from './inputs';

export const rosterLimits = { rows: 30_000, megabytes: 10, batch: 1000 };

export const rosterFields = ['employeeCode', 'name', 'lastName', 'company', 'qrPayload', 'status'] as const;
export type RosterField = (typeof rosterFields)[number];

const layoutSchema = z
  .object({
    sheet: tablePosition,
    headerRow: tablePosition,
    employeeCode: tablePosition,
    name: tablePosition.describe('The whole name or, with `lastName`, the first name'),
    lastName: tablePosition,
    company: tablePosition,
    qrPayload: tablePosition,
    status: tablePosition,
  })
  .describe('The sheet, the row of headings and each field’s column, counted from 1; 0 is none');
export type RosterLayout = z.output<typeof layoutSchema>;

const changesSchema = z.object({
  people: z
    .array(employeeInput)
    .describe('Added, or updated by code. A blank company or badge is left as it is'),
  leavers: z.array(employeeInput.shape.employeeCode).describe('The codes of employees to delete'),
});
export type RosterChanges = z.output<typeof changesSchema>;

const rowProblemSchema = z.object({ row: z.int(), who: z.string(), cause: z.string() });
export type RowProblem = z.output<typeof rowProblemSchema>;

const previewSchema = tableOutline.extend({
  layout: layoutSchema,
  hiddenRows: z.int().describe('Rows that the workbook hides, which are left out'),
  counts: z.object({
    added: z.int(),
    updated: z.int(),
    unchanged: z.int(),
    removed: z.int(),
    inactive: z.int().describe('Inactive workers who are not employees here, and are left out'),
  }),
  examples: z.array(employeeInput).describe('The first few people, as they were read'),
  problems: z.array(rowProblemSchema),
  changes: changesSchema,
});
export type RosterPreview = z.output<typeof previewSchema>;

export const rosterEndpoints = {
  preview: endpoint({
    method: 'post',
    path: '/employees/import/preview',
    access: 'manager',
    summary:
      'Read a CSV, xlsx or xls roster and say what it would change. What the body leaves out is suggested',
    upload: tableUpload(rosterLimits),
    body: layoutSchema.partial(),
    reply: previewSchema,
  }),
  apply: endpoint({
    method: 'post',
    path: '/employees/import',
    access: 'manager',
    summary: 'Apply a batch of a preview’s changes. Sending a batch again changes nothing',
    body: z.object({
      people: changesSchema.shape.people.max(rosterLimits.batch).default([]),
      leavers: changesSchema.shape.leavers.max(rosterLimits.batch).default([]),
    }),
    reply: z.null(),
  }),
};

const BATCH_CHARACTERS = 200_000;

function slices<T>(items: T[]) {
  const longest = items.reduce((most, item) => Math.max(most, JSON.stringify(item).length), 1);
  const size = Math.min(rosterLimits.batch, Math.ceil(BATCH_CHARACTERS / longest));
  return inSlices(items, size);
}

/** The requests that apply a preview. Leavers go first, since their badges may have passed to others. */
export const rosterBatches = ({ people, leavers }: RosterChanges): RosterChanges[] => [
  ...slices(leavers).map((slice) => ({ people: [], leavers: slice })),
  ...slices(people).map((slice) => ({ people: slice, leavers: [] })),
];
