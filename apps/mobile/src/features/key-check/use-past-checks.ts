import { formatMoment, type KeyCheck, keyCheckEndpoints, nameOrDeleted } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useUnsentChecks } from '@/lib/kept-checks';
import { useStand } from '@/lib/session';

/** The active site's checks, and in words when its keys were last checked. */
export function usePastChecks() {
  const { t, locale } = useTranslation();
  const { site } = useStand();
  const unsent = useUnsentChecks().findLast(({ siteId }) => siteId === site.id);
  const query = useQuery({
    queryKey: ['key-checks', site.id],
    queryFn: ({ signal }) => api(keyCheckEndpoints.list, { params: { id: site.id } }, { signal }),
  });
  const when = (moment: string) => formatMoment(moment, site.timezone, locale, 'dayAndTime');

  const describe = ({ finishedAt, checkedByName, found, missing, extra }: KeyCheck) => ({
    moment: when(finishedAt),
    name: nameOrDeleted(checkedByName, t),
    result: joined(
      [
        t('keys.found', { count: found }),
        missing > 0 && t('keys.missing', { count: missing }),
        extra > 0 && t('keys.extra', { count: extra }),
      ],
      ', ',
    ),
  });

  function lastChecked() {
    if (unsent) return t('keys.unsent', { moment: when(unsent.check.finishedAt) });
    const [last] = query.data ?? [];
    if (!last) return query.data && t('keys.never');
    const { result, ...byline } = describe(last);
    return `${t('keys.last', byline)}: ${result}`;
  }

  return { query, describe, lastChecked: lastChecked() };
}
