import {
  rosterBatches,
  type RosterChanges,
  type RosterChoices,
  rosterEndpoints,
  rosterLimits,
} from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshAdmin } from '@/features/admin/queries';
import { type TableFile, useTablePreview } from '@/features/table-file/use-table-preview';
import { api } from '@/lib/api';

export const changeCount = ({ people, leavers }: RosterChanges) => people.length + leavers.length;

export function useRosterImport(file: TableFile, chosen: RosterChoices) {
  const [saved, setSaved] = useState(0);

  const preview = useTablePreview(file, rosterLimits, chosen, (options) =>
    api(rosterEndpoints.preview, { body: chosen }, options),
  );

  const importing = useMutation({
    mutationFn: async (changes: RosterChanges) => {
      setSaved(0);
      for (const batch of rosterBatches(changes)) {
        await api(rosterEndpoints.apply, { body: batch });
        setSaved((before) => before + changeCount(batch));
      }
    },
    onSettled: () => void refreshAdmin(),
  });

  return { preview, importing, saved };
}
