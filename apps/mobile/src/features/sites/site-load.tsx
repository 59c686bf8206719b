import { checkOutEndpoints, formatMinutes, stayMinutes } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { Text } from '@/components/text';
import { isLongWait, TICK_MS } from '@/features/vehicle/waiting';
import { api, useIsOnline, useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useSession, useUser } from '@/lib/session';
import { makeStyles } from '@/theme';

/** The sites that a manager watches at once. With only one, Home says it all. */
export function useWatchedSites() {
  const sites = useSession((session) => session.sites)?.filter(({ services }) => services.length > 0) ?? [];
  return useUser().role === 'manager' && sites.length > 1 ? sites : [];
}

/** How busy a site is at this moment. With no signal it says nothing, rather than what was. */
export function SiteLoad({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(TICK_MS);
  const isOnline = useIsOnline();
  const { data, isError } = useQuery({
    queryKey: ['site-loads'],
    queryFn: ({ signal }) => api(checkOutEndpoints.loads, {}, { signal }),
  });
  const load = isOnline && !isError ? data?.find((site) => site.siteId === siteId) : undefined;
  const since = load?.waitingSince ?? null;

  return (
    <Text variant="caption" colour="muted" style={styles.lines}>
      {load && (
        <>
          <Text variant="caption" colour={isLongWait(since, now) ? 'danger' : 'text'} style={styles.bold}>
            {joined([
              t('checkOut.queue.waiting', { count: load.waiting }),
              since && t('checkOut.queue.longest', { time: formatMinutes(stayMinutes(since, now)) }),
            ])}
          </Text>
          {`\n${joined([
            load.unassigned > 0 && t('checkOut.queue.unassigned', { count: load.unassigned }),
            t('checkOut.queue.drivers', { count: load.drivers }),
            t('checkOut.queue.cars', { count: load.cars }),
          ])}`}
        </>
      )}
    </Text>
  );
}

const useStyles = makeStyles(({ type }) => ({
  // The figures arrive after the screen, and must not move what is under them.
  lines: { minHeight: 2 * type.caption.lineHeight },
  bold: { fontWeight: '700' },
}));
