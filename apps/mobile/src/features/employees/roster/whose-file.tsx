import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PickerField } from '@/components/picker-field';
import { TextField } from '@/components/text-field';
import { tenantsQuery } from '@/features/admin/queries';
import { useTranslation } from '@/lib/i18n';

interface WhoseFileProps {
  /** Blank where it is no one company's, and undefined until the manager has said. */
  company: string | undefined;
  onChange: (company: string | undefined) => void;
}

export function WhoseFile({ company, onChange }: WhoseFileProps) {
  const { t } = useTranslation();
  const tenants = useQuery(tenantsQuery).data ?? [];
  const [typed, setTyped] = useState<string>();
  const tenant = tenants.find(({ name }) => name === company);
  const isNew = typed !== undefined || (!!company && !tenant);
  const picked = company === '' ? 'none' : tenant?.id;

  function pick(choice: string) {
    setTyped(choice === 'new' ? '' : undefined);
    onChange(choice === 'none' ? '' : tenants.find(({ id }) => id === choice)?.name);
  }

  return (
    <>
      <PickerField
        label={t('roster.whose.question')}
        hint={t('roster.whose.hint')}
        options={[
          { value: 'new', label: t('roster.whose.new') },
          { value: 'none', label: t('roster.whose.none'), subtitle: t('roster.whose.noneHint') },
          ...tenants.map(({ id, name, employeeCount: count }) => ({
            value: id,
            label: name,
            subtitle: t('admin.employees.count', { count }),
          })),
        ]}
        value={isNew ? 'new' : picked}
        onChange={pick}
      />
      {isNew && (
        <TextField
          label={t('roster.whose.name')}
          value={typed ?? company}
          maxLength={100}
          autoCapitalize="words"
          autoComplete="off"
          onChangeText={(text) => {
            setTyped(text);
            onChange(text.trim() || undefined);
          }}
        />
      )}
    </>
  );
}
