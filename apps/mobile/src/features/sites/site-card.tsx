import type { SiteWithServices } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/i18n';
import { selectService, useSession } from '@/lib/session';
import { makeStyles } from '@/theme';
import { SiteLoad, useWatchedSites } from './site-load';
import { SiteRecords } from './site-records';

export function SiteCard({ site }: { site: SiteWithServices }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeId = useSession(({ serviceId }) => serviceId);
  const isWatched = useWatchedSites().some(({ id }) => id === site.id);
  const isDeleted = site.past === 'deleted';

  function open(serviceId: string) {
    selectService(site.id, serviceId);
    router.dismissTo('/');
  }

  return (
    <Card>
      <View style={styles.row}>
        <IconCircle
          name={isDeleted ? 'archive-outline' : 'business-outline'}
          tone={site.active ? 'accent' : 'neutral'}
        />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {site.name}
          </Text>
          {!site.active && !isDeleted && <Pill tone="warning" label={t('sites.inactive')} />}
          {isWatched && <SiteLoad siteId={site.id} />}
        </View>
      </View>
      {site.services.map(({ id, name, customerTypes }) => (
        <Touchable
          key={id}
          aria-label={t('sites.stand', { site: site.name, service: name })}
          aria-current={id === activeId}
          accessibilityState={{ selected: id === activeId }}
          onPress={() => open(id)}
          style={[styles.row, styles.service, id === activeId && styles.active]}
        >
          <View style={styles.words}>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" colour={id === activeId ? 'text' : 'muted'}>
              {customerTypes.map((type) => t(`sites.customers.${type}`)).join(' · ')}
            </Text>
          </View>
          {id === activeId ? (
            <Icon name="checkmark-circle" colour="accent" size={26} />
          ) : (
            <Icon name="chevron-forward" colour="control" />
          )}
        </Touchable>
      ))}
      {site.services.length === 0 && !isDeleted && (
        <Text variant="secondary" colour="muted">
          {t('sites.noServices')}
        </Text>
      )}
      {site.past && <SiteRecords site={site} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colours, radius, space, tints }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  service: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colours.page,
    backgroundColor: colours.page,
  },
  active: { borderColor: colours.accent, backgroundColor: tints.accent.background },
}));
