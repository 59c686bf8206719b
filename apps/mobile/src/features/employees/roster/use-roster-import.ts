import {
  i18n,
  rosterBatches,
  type RosterChanges,
  rosterEndpoints,
  type RosterLayout,
  rosterLimits,
} from '@keystand/shared';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshAdmin } from '@/features/admin/queries';
import { api, ApiError } from '@/lib/api';
import type { RosterFile } from './pick-roster';

/** Longer than the server lets a workbook take. */
const READ_TIMEOUT_MS = 45_000;

export const changeCount = ({ people, leavers }: RosterChanges) => people.length + leavers.length;

export function useRosterImport(file: RosterFile, chosen: Partial<RosterLayout>) {
  const [saved, setSaved] = useState(0);

  const preview = useQuery({
    queryKey: ['roster', file.id, chosen],
    queryFn: ({ signal }) => {
      if (file.size >= rosterEndpoints.preview.upload.maxBytes) {
        throw new ApiError('invalid', undefined, i18n.t('roster.file.tooLarge', rosterLimits));
      }
      return api(
        rosterEndpoints.preview,
        { body: chosen },
        { file: file.upload, signal, timeoutMs: READ_TIMEOUT_MS },
      );
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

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
