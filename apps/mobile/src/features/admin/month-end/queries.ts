import { statementEndpoints } from '@keystand/shared';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { api, errorText, queryClient } from '@/lib/api';
import { toast } from '@/lib/toast';

/** How often a screen loads again while e-mails are going out. */
export const WHILE_SENDING_MS = 1500;

export const billingSitesQuery = queryOptions({
  queryKey: ['admin', 'billing-sites'],
  queryFn: () => api(statementEndpoints.sites, {}),
});

export const reloadStatements = () => queryClient.invalidateQueries({ queryKey: ['admin', 'statements'] });

export const useSendAgain = () =>
  useMutation({
    mutationFn: (ids: string[]) => api(statementEndpoints.send, { body: { ids } }),
    onError: (error) => toast(errorText(error), 'error'),
    onSettled: reloadStatements,
  });
