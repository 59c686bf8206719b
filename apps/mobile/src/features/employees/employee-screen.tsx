import { type Employee, employeeEndpoints, employeeInput } from '@keystand/shared';
import { skipToken, useQuery } from '@tanstack/react-query';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { EditorScreen } from '@/features/admin/records/editor-screen';
import { RecordScreen, useRecordId } from '@/features/admin/records/loaded-screen';
import { useFieldProps } from '@/features/admin/records/use-field-props';
import { PrivateLinkRow } from '@/features/private-links/private-link-row';
import { api, hasCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useRecordForm } from '@/lib/use-record-form';
import { BadgeCard } from './badge-card';
import { ExistingBadgeField } from './existing-badge-field';

async function withId(id: string) {
  try {
    return [await api(employeeEndpoints.read, { params: { id } })];
  } catch (error) {
    if (hasCode(error, 'not_found')) return [];
    throw error;
  }
}

export function EmployeeScreen() {
  const { t } = useTranslation();
  const id = useRecordId();
  const query = useQuery({
    queryKey: ['admin', 'employee', id],
    queryFn: id ? () => withId(id) : skipToken,
    gcTime: 0,
  });
  return (
    <RecordScreen title={t('admin.employees.edit')} query={query}>
      {(employee) => <EmployeeEditor employee={employee} />}
    </RecordScreen>
  );
}

function EmployeeEditor({ employee }: { employee?: Employee }) {
  const { t } = useTranslation();
  const verified = employee?.verified ?? true;
  const { form, save } = useRecordForm({
    schema: employeeInput,
    record: employee,
    valuesOf: (saved) => ({
      name: saved?.name ?? '',
      employeeCode: saved?.employeeCode ?? '',
      company: saved?.company ?? '',
      qrPayload: '',
    }),
    create: (body) => api(employeeEndpoints.create, { body }),
    update: (body, { id }) =>
      api(employeeEndpoints.update, { params: { id }, body: { ...body, verified: true } }),
  });
  const { control } = form;
  const badge = useFieldProps(control, 'qrPayload');

  return (
    <EditorScreen
      title={t(employee ? 'admin.employees.edit' : 'admin.employees.add')}
      form={form}
      save={save}
      saveLabel={verified ? undefined : t('admin.employees.verify')}
      fieldByCode={{ employee_code_in_use: 'employeeCode', badge_in_use: 'qrPayload' }}
      removal={
        employee && {
          label: t('admin.employees.delete'),
          name: employee.name,
          consequence: t('admin.employees.deleteHint'),
          run: () => api(employeeEndpoints.remove, { params: { id: employee.id } }),
        }
      }
    >
      {!verified && (
        <Notice
          kind="warning"
          title={t('admin.employees.unverified')}
          message={t('admin.employees.unverifiedHint')}
        />
      )}
      <FormField
        control={control}
        name="name"
        label={t('roster.field.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="employeeCode"
        label={t('roster.field.employeeCode')}
        autoCapitalize="characters"
      />
      <FormField
        control={control}
        name="company"
        label={t('roster.field.company')}
        hint={t('common.optional')}
        autoCapitalize="words"
      />
      {employee && <BadgeCard employee={employee} />}
      <ExistingBadgeField
        {...badge}
        hint={t(employee ? 'admin.badges.replaceHint' : 'admin.badges.existingHint')}
      />
      {employee && <PrivateLinkRow kind="employeeLink" id={employee.id} name={employee.name} />}
    </EditorScreen>
  );
}
