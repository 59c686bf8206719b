import { router } from 'expo-router';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useTranslation } from '@/lib/i18n';
import { useActiveService } from '@/lib/session';
import { usePastChecks } from './use-past-checks';

/** A site that is open for its records alone has no keys. */
export function KeyCheckOffer() {
  return useActiveService() ? <Offer /> : null;
}

function Offer() {
  const { t } = useTranslation();
  const { lastChecked } = usePastChecks();
  return (
    <Card divided>
      <ListRow
        icon="key-outline"
        tone="indigo"
        title={t('keys.offer')}
        subtitle={lastChecked}
        onPress={() => router.push('/key-check')}
      />
    </Card>
  );
}
