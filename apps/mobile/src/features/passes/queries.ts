import { type PassDetail, passEndpoints } from '@keystand/shared';
import { queryOptions } from '@tanstack/react-query';
import { api, queryClient } from '@/lib/api';
import { refreshPasses } from '@/lib/passes';

export const passQuery = (id: string) =>
  queryOptions({ queryKey: ['pass', id], queryFn: () => api(passEndpoints.read, { params: { id } }) });

/** Shows a pass as the server has just left it, wherever this phone holds it. */
export function receivePass(pass: PassDetail) {
  queryClient.setQueryData(passQuery(pass.id).queryKey, pass);
  void Promise.all([queryClient.invalidateQueries({ queryKey: ['passes'] }), refreshPasses()]);
}
