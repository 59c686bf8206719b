import { activityEndpoints, type ActivityFilter } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { DayFilterSheet } from '@/components/day-filter-sheet';
import { PickerField } from '@/components/picker-field';
import { usersQuery } from '@/features/admin/queries';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';

export type Filters = Pick<ActivityFilter, 'subject' | 'byUserId' | 'from' | 'to'>;

interface FilterSheetProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const users = useQuery(usersQuery).data ?? [];
  const logged = useQuery({
    queryKey: ['activity-subjects'],
    queryFn: () => api(activityEndpoints.subjects, {}),
  }).data;
  const subjects = Object.entries(t('activity.subject', { returnObjects: true })).filter(([subject]) =>
    logged?.includes(subject),
  );
  const set = (changes: Filters) => onChange({ ...filters, ...changes });

  return (
    <DayFilterSheet days={filters} onChange={set} onClear={() => onChange({})} onClose={onClose}>
      <PickerField
        label={t('activity.what')}
        options={[
          { value: '', label: t('activity.anything') },
          ...subjects.map(([value, label]) => ({ value, label })),
        ]}
        value={filters.subject ?? ''}
        onChange={(subject) => set({ subject: subject || undefined })}
      />
      <PickerField
        label={t('activity.who')}
        options={[
          { value: '', label: t('activity.anyone') },
          ...users.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.byUserId ?? ''}
        onChange={(byUserId) => set({ byUserId: byUserId || undefined })}
      />
    </DayFilterSheet>
  );
}
