import { asciiDigits, capacitySchema, problem, type Site, siteEndpoints } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useRecordForm } from '@/lib/use-record-form';
import { sitesQuery } from '../queries';
import { EditorScreen } from '../records/editor-screen';
import { FieldGrid } from '../records/field-grid';
import { RecordScreen } from '../records/loaded-screen';

const typedSpaces = z
  .string()
  .overwrite((typed) => asciiDigits(typed).trim())
  .refine((typed) => /^\d*$/.test(typed), problem('floor.capacity.invalid'))
  .transform((typed) => (typed ? Number(typed) : null))
  .pipe(capacitySchema.shape.spaces.nullable());

/** A zone that is left blank has no capacity. */
const capacityForm = z.object({
  capacities: z
    .array(z.object({ zone: z.string(), spaces: typedSpaces }))
    .transform((rows) => rows.flatMap(({ zone, spaces }) => (spaces === null ? [] : { zone, spaces }))),
});

const capacityValues = ({ zones, capacities = [] }: Site) => ({
  capacities: zones.map((zone) => ({
    zone,
    spaces: String(capacities.find((set) => set.zone === zone)?.spaces ?? ''),
  })),
});

export function CapacityScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('floor.capacity.title')} query={useQuery(sitesQuery)}>
      {(site) => site && <CapacityEditor site={site} />}
    </RecordScreen>
  );
}

function CapacityEditor({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { form, save } = useRecordForm({
    schema: capacityForm,
    record: site,
    valuesOf: (saved: Site = site) => capacityValues(saved),
    update: (body, { id }) => api(siteEndpoints.update, { params: { id }, body }),
  });
  const { control } = form;
  const rows = useWatch({ control, name: 'capacities' });
  const { errors } = useFormState({ control });
  return (
    <EditorScreen title={t('floor.capacity.title')} form={form} save={save}>
      <Text variant="overline" colour="muted">
        {site.name}
      </Text>
      <Text variant="secondary" colour="muted">
        {t('floor.capacity.hint')}
      </Text>
      <FieldGrid>
        {rows.map(({ zone }, index) => (
          <FormField
            key={zone}
            control={control}
            name={`capacities.${index}.spaces`}
            label={t('floor.capacity.spacesIn', { zone })}
            inputMode="numeric"
          />
        ))}
      </FieldGrid>
      <Notice kind="warning" message={errors.capacities?.message} />
    </EditorScreen>
  );
}
