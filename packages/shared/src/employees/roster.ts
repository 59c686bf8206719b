import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id } from '../fields';
import { inSlices } from '../lists';
import { tableOutline, tablePosition, tableUpload } from '../table-file';
import { employeeInput } from './inputs';
import { employeeDetails } from './records';

export const rosterLimits = { rows: 30_000, megabytes: 10, batch: 1000, statuses: 30 };

export const rosterFields = [
  'employeeCode',
  'name',
  'lastName',
  'secondLastName',
  'company',
  'qrPayload',
  'status',
] as const;
export type RosterField = (typeof rosterFields)[number];

const layoutSchema = z
  .object({
    sheet: tablePosition,
    headerRow: tablePosition,
    employeeCode: tablePosition,
    name: tablePosition.describe('The whole name or, with `lastName`, the first name'),
    lastName: tablePosition,
    secondLastName: tablePosition,
    company: tablePosition,
    qrPayload: tablePosition,
    status: tablePosition,
  })
  .describe('The sheet, the row of headings and each field’s column, counted from 1; 0 is none');
export type RosterLayout = z.output<typeof layoutSchema>;

/** A form's field that holds JSON. */
const jsonField = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((field: z.input<Schema> | string) => {
    try {
      return typeof field === 'string' ? (JSON.parse(field) as unknown) : field;
    } catch {
      return field;
    }
  }, schema);

const answersSchema = z
  .object({
    companyName: employeeDetails.shape.company
      .unwrap()
      .describe('Whose file it is, where it has no company column'),
    statuses: jsonField(z.record(z.string(), z.boolean())).describe('JSON: whether each status means active'),
    moves: jsonField(z.boolean()).describe(
      'False adds anew those who have the same id and name under another tenant',
    ),
  })
  .partial();
export type RosterAnswers = z.output<typeof answersSchema>;

const choicesSchema = layoutSchema.partial().extend(answersSchema.shape);
export type RosterChoices = z.output<typeof choicesSchema>;

const affectedSchema = z.object({
  outcome: z.enum(['updated', 'moved', 'removed']),
  was: employeeDetails,
  now: employeeDetails.nullable(),
  replacesBadge: z.boolean(),
});
export type AffectedEmployee = z.output<typeof affectedSchema>;

const listedSchema = employeeInput.extend({
  id: id
    .nullish()
    .describe('The employee to update, or null for a new one. Left out, the code and company decide'),
});

const changesSchema = z.object({
  people: z.array(listedSchema).describe('Added or updated. A blank company or badge is left as it is'),
  leavers: z
    .array(employeeInput.shape.employeeCode)
    .describe('Employees to delete, each by their `id` or by a code that only they have'),
});
export type RosterChanges = z.output<typeof changesSchema>;

const rowProblemSchema = z.object({ row: z.int(), who: z.string(), cause: z.string() });
export type RowProblem = z.output<typeof rowProblemSchema>;

const previewSchema = tableOutline.extend({
  layout: layoutSchema,
  hiddenRows: z.int().describe('Rows that the workbook hides, which are left out'),
  statuses: z
    .array(z.object({ value: z.string(), rows: z.int(), suggested: z.boolean().nullable() }))
    .describe('The status column’s commonest values, and whether each seems to mean active; null is unclear'),
  movable: z.int().describe('How many have the same id and name under another tenant'),
  counts: z.object({
    added: z.int(),
    updated: z.int().describe('With those who move'),
    unchanged: z.int(),
    removed: z.int(),
    inactive: z.int().describe('Inactive workers who are not employees here, and are left out'),
  }),
  examples: z.array(employeeInput).describe('The first few people, as they were read'),
  affected: z.array(affectedSchema).describe('Every employee who would be changed or deleted'),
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
    body: choicesSchema,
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
