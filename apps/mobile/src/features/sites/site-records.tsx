import type { Site } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';
import { selectPastSite } from '@/lib/session';
import { makeStyles } from '@/theme';

const places = [
  { name: 'history', href: '/history', icon: 'time-outline' },
  { name: 'cashUp', href: '/cash-up', icon: 'wallet-outline' },
  { name: 'reports', href: '/reports', icon: 'bar-chart-outline' },
  { name: 'review', href: '/review', icon: 'flag-outline' },
] as const;

/** The ways into the records of a site that has no Home to reach them from. */
export function SiteRecords({ site }: { site: Site }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.places}>
      {places.map(({ name, href, icon }) => (
        <Button
          key={name}
          compact
          variant="secondary"
          icon={icon}
          label={t(`board.place.${name}`)}
          aria-label={t('sites.recordsOf', { place: t(`board.place.${name}`), site: site.name })}
          style={styles.place}
          onPress={() => {
            selectPastSite(site.id);
            router.push(href);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  places: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  place: { flexGrow: 1, minWidth: '45%' },
}));
