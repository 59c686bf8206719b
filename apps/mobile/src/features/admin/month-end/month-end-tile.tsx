import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Tile } from '@/components/tile';
import { useTranslation } from '@/lib/i18n';
import { billingSitesQuery } from './queries';

/** Out of sight until a tenant has terms or charges. */
export function MonthEndTile() {
  const { t } = useTranslation();
  const sites = useQuery(billingSitesQuery).data;
  if (!sites?.length) return null;
  return (
    <Tile
      icon="calendar-outline"
      title={t('statements.title')}
      subtitle={t('statements.summary')}
      onPress={() => router.push('/admin/month-end')}
    />
  );
}
