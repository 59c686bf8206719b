import { rosterFields, type RosterLayout, type RosterPreview } from '@keystand/shared';
import { PickerField } from '@/components/picker-field';
import { Section } from '@/components/section';
import { ToggleRow } from '@/components/toggle-row';
import { FieldGrid } from '@/features/admin/records/field-grid';
import { useTranslation } from '@/lib/i18n';

interface ColumnFieldsProps {
  preview: RosterPreview;
  /** What the manager has changed; the rest is the server's suggestion. */
  chosen: Partial<RosterLayout>;
  onChange: (chosen: Partial<RosterLayout>) => void;
}

export function ColumnFields({ preview, chosen, onChange }: ColumnFieldsProps) {
  const { t } = useTranslation();
  const { sheets, columns, firstRow } = preview;
  const layout = { ...preview.layout, ...chosen };
  const options = [
    { value: '0', label: t('roster.noColumn') },
    ...columns.map(({ heading, example }, index) => ({
      value: String(index + 1),
      label: heading || t('roster.column', { number: index + 1 }),
      subtitle: example,
    })),
  ];

  return (
    <Section title={t('roster.columns')}>
      {sheets.length > 1 && (
        <PickerField
          label={t('roster.sheet')}
          options={sheets.map((label, index) => ({ value: String(index + 1), label }))}
          value={String(layout.sheet)}
          onChange={(sheet) => onChange({ sheet: Number(sheet) })}
        />
      )}
      <FieldGrid>
        {rosterFields.map((field) => (
          <PickerField
            key={field}
            label={t(field === 'name' && layout.lastName ? 'roster.firstName' : `roster.field.${field}`)}
            options={options}
            value={String(layout[field])}
            onChange={(column) => onChange({ ...chosen, [field]: Number(column) })}
          />
        ))}
      </FieldGrid>
      <ToggleRow
        label={t('roster.hasHeadings', { row: firstRow })}
        value={layout.headerRow > 0}
        onChange={(hasHeadings) => onChange({ ...layout, headerRow: hasHeadings ? firstRow : 0 })}
      />
    </Section>
  );
}
