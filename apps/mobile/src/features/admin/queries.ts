import { siteEndpoints, tariffEndpoints, tenantEndpoints, userEndpoints } from '@keystand/shared';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api, queryClient } from '@/lib/api';
import { refreshProfile, refreshSites } from '@/lib/session';

export const sitesQuery = queryOptions({
  queryKey: ['admin', 'sites'],
  queryFn: () => api(siteEndpoints.list, {}),
});

export const tariffsQuery = queryOptions({
  queryKey: ['admin', 'tariffs'],
  queryFn: () => api(tariffEndpoints.list, {}),
});

export const tenantsQuery = queryOptions({
  queryKey: ['admin', 'tenants'],
  queryFn: () => api(tenantEndpoints.list, {}),
});

export const usersQuery = queryOptions({
  queryKey: ['admin', 'users'],
  queryFn: () => api(userEndpoints.list, {}),
});

export const useServices = () =>
  useQuery({
    ...sitesQuery,
    select: (sites) => sites.flatMap((site) => site.services.map((service) => ({ ...service, site }))),
  });

/** Loads again whatever a change in Admin may have touched. It never throws. */
export const refreshAdmin = () =>
  Promise.all([queryClient.invalidateQueries({ queryKey: ['admin'] }), refreshSites(), refreshProfile()]);
