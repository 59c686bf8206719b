import { router } from 'expo-router';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { useActiveService, useActiveSite } from '@/lib/session';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const SHORT_NAME = 8;

/** Names the active site and service, and opens the Site picker. */
export function SiteChip() {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const styles = useStyles();
  const site = useActiveSite();
  const service = useActiveService();
  const name = service ? t('sites.stand', { site: site?.name, service: service.name }) : site?.name;
  return (
    <Touchable
      aria-label={name ? t('sites.switch', { name }) : t('sites.title')}
      onPress={() => router.push('/sites')}
      style={styles.target}
    >
      <View style={styles.chip}>
        {!cramped && <Icon name="location" tone="accent" size={15} />}
        <Text
          variant="caption"
          tone="accent"
          numberOfLines={1}
          style={[styles.name, (site?.name.length ?? 0) > SHORT_NAME ? styles.longSite : styles.shortSite]}
        >
          {site?.name ?? t('sites.title')}
        </Text>
        {service && (
          <Text variant="caption" tone="accent" numberOfLines={1} style={styles.name}>
            {t('sites.stand', { site: '', service: service.name })}
          </Text>
        )}
        <Icon name="chevron-down" tone="accent" size={15} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, size, space, tints }) => ({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexShrink: 1,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
    backgroundColor: tints.accent.background,
  },
  // A long site gives way first, down to its first letters, so that the service stays whole.
  longSite: { flexShrink: 1e6, minWidth: size.control },
  shortSite: { flexShrink: 0 },
  name: { flexShrink: 1, fontWeight: '600' },
}));
