import { employeeEndpoints, type EmployeeSearch } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useBadgePrinter } from './use-badge-printer';

/** Twenty-five sheets, which a phone's print preview still opens promptly. */
const BADGES_PER_RUN = 200;

export type EmployeeFilter = Pick<EmployeeSearch, 'search' | 'unverified'>;

interface Run {
  first: number;
  cursor?: string;
}

interface PrintBadgesSheetProps {
  filter: EmployeeFilter;
  total: number;
  onClose: () => void;
}

export function PrintBadgesSheet({ filter, total, onClose }: PrintBadgesSheetProps) {
  const { t } = useTranslation();
  const printBadges = useBadgePrinter();
  // The run just printed stays on offer beside the next, in case the paper jammed.
  const [runs, setRuns] = useState<Run[]>([{ first: 1 }]);

  const printing = useMutation({
    mutationFn: async (run: Run) => {
      const query = { ...filter, cursor: run.cursor, limit: BADGES_PER_RUN };
      const { items, nextCursor } = await api(employeeEndpoints.list, { query });
      await printBadges(items);
      setRuns(nextCursor ? [run, { first: run.first + items.length, cursor: nextCursor }] : [run]);
    },
  });

  const labelOf = ({ first }: Run) =>
    total > BADGES_PER_RUN
      ? t('admin.badges.printRun', { first, last: Math.min(total, first + BADGES_PER_RUN - 1) })
      : t('admin.badges.printCount', { count: total });

  return (
    <Sheet
      open
      title={t('admin.badges.printAll')}
      onClose={onClose}
      error={printing.error && errorText(printing.error)}
      footer={runs.map((run) => (
        <Button
          key={run.first}
          icon="print-outline"
          variant={run === runs.at(-1) ? 'primary' : 'secondary'}
          label={labelOf(run)}
          busy={printing.isPending && printing.variables === run}
          disabled={printing.isPending}
          onPress={() => printing.mutate(run)}
        />
      ))}
    >
      <Text colour="muted">{t('admin.badges.printHint')}</Text>
    </Sheet>
  );
}
