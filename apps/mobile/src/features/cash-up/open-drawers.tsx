import { cashUpEndpoints, nameOrDeleted, type OpenDrawer } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { api, isUnreachable } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSite } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { useShortMoment } from './use-short-moment';

/** Who still holds money at this site. The manager can count a drawer that its holder has left behind. */
export function OpenDrawers({ onCount }: { onCount: (drawer: OpenDrawer) => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const shortMoment = useShortMoment();
  const query = { siteId: useSite().id };
  const drawers = useQuery({
    queryKey: ['cash-ups', 'open', query],
    queryFn: ({ signal }) => api(cashUpEndpoints.openDrawers, { query }, { signal }),
    gcTime: 0,
  });
  // The list below already says when the server is out of reach.
  if (drawers.data?.length === 0 || isUnreachable(drawers.error)) return null;

  const describe = ({ since, cashMinor }: OpenDrawer) =>
    (cashMinor === null ? '' : `${money(cashMinor)} · `) + t('cashUp.since', { moment: shortMoment(since) });

  return (
    <Section title={t('cashUp.openDrawers')}>
      <QueryView query={drawers}>
        {(open) => (
          <Card divided>
            {open.map((drawer) => (
              <ListRow
                key={drawer.userId}
                title={drawer.cashMinor === null ? t('cashUp.yourDrawer') : nameOrDeleted(drawer.userName, t)}
                subtitle={describe(drawer)}
                onPress={() => onCount(drawer)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
