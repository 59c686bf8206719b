import type { TableLayout, TableOutline } from '@keystand/shared';
import type { ReactNode } from 'react';
import { PickerField } from '@/components/picker-field';
import { Section } from '@/components/section';
import { ToggleRow } from '@/components/toggle-row';
import { FieldGrid } from '@/features/admin/records/field-grid';
import { useTranslation } from '@/lib/i18n';

interface ColumnFieldsProps<Field extends string> {
  fields: readonly Field[];
  labelOf: (field: Field) => string;
  preview: TableOutline & { layout: TableLayout<NoInfer<Field>> };
  /** What the manager has changed; the rest is the server's suggestion. */
  chosen: Partial<TableLayout<NoInfer<Field>>>;
  onChange: (chosen: Partial<TableLayout<NoInfer<Field>>> | { sheet: number }) => void;
  children?: ReactNode;
}

export function ColumnFields<Field extends string>({
  fields,
  labelOf,
  preview,
  chosen,
  onChange,
  children,
}: ColumnFieldsProps<Field>) {
  const { t } = useTranslation();
  const { sheets, columns, firstRow } = preview;
  const layout = { ...preview.layout, ...chosen };
  const options = [
    { value: '0', label: t('tableFile.noColumn') },
    ...columns.map(({ heading, example }, index) => ({
      value: String(index + 1),
      label: heading || t('tableFile.column', { number: index + 1 }),
      subtitle: example,
    })),
  ];

  return (
    <Section title={t('tableFile.columns')}>
      {sheets.length > 1 && (
        <PickerField
          label={t('tableFile.sheet')}
          options={sheets.map((label, index) => ({ value: String(index + 1), label }))}
          value={String(layout.sheet)}
          onChange={(sheet) => onChange({ sheet: Number(sheet) })}
        />
      )}
      <FieldGrid>
        {fields.map((field) => (
          <PickerField
            key={field}
            label={labelOf(field)}
            options={options}
            value={String(layout[field])}
            onChange={(column) => onChange({ ...chosen, [field]: Number(column) })}
          />
        ))}
      </FieldGrid>
      <ToggleRow
        label={t('tableFile.hasHeadings', { row: firstRow })}
        value={layout.headerRow > 0}
        onChange={(hasHeadings) => onChange({ ...layout, headerRow: hasHeadings ? firstRow : 0 })}
      />
      {children}
    </Section>
  );
}
