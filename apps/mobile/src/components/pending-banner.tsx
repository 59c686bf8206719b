import { router } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useUnqueuedLostCount } from '@/lib/restore';
import { useSession } from '@/lib/session';
import { useUnsentCounts } from '@/lib/use-unsent-counts';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Online, a step is normally sent before this, and the screen should not jump for it. */
const SLOW_SEND_MS = 2000;

function useHasLasted(condition: boolean, ms: number) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, ms]);
  return condition && hasLasted;
}

function useBanner({ pending = 0, attention = 0, others = 0 }): { tone: Tone; icon: IconName; text: string } {
  const { t } = useTranslation();
  const online = useIsOnline();
  const isSlow = useHasLasted(pending > 0, SLOW_SEND_MS);

  const text = [
    !online && t('sync.banner.offline'),
    pending > 0 && (isSlow || !online) && t('sync.banner.pending', { count: pending }),
    attention > 0 && t('sync.banner.attention', { count: attention }),
    others > 0 && attention === 0 && t('sync.banner.others', { count: others }),
  ]
    .filter(Boolean)
    .join(' · ');

  if (attention > 0) return { tone: 'danger', icon: 'alert-circle-outline', text };
  if (!online) return { tone: 'warning', icon: 'cloud-offline-outline', text };
  return { tone: 'accent', icon: 'cloud-upload-outline', text };
}

/** Says that the phone is offline or holds work that the server lacks, and leads to that work. */
export function PendingBanner() {
  const counts = useUnsentCounts();
  const lost = useUnqueuedLostCount();
  const leadsOn = useRoute().name !== 'attention' && counts.total + lost > 0;
  const { tone, icon, text } = useBanner(leadsOn ? { ...counts, attention: counts.attention + lost } : {});
  const isSignedIn = useSession(({ status }) => status === 'signed_in');
  const { cramped, tints } = useTheme();
  const styles = useStyles();
  if (!text || !isSignedIn) return null;

  const content = (
    <>
      <Icon name={icon} tone={tone} size={20} />
      <Text variant={cramped ? 'tag' : 'label'} tone={tone} style={styles.words}>
        {text}
      </Text>
    </>
  );
  return (
    <View role="status" style={[styles.banner, { backgroundColor: tints[tone].background }]}>
      {leadsOn ? (
        <Touchable aria-label={text} onPress={() => router.push('/attention')} style={styles.row}>
          {content}
          <Icon name="chevron-forward" tone={tone} size={20} />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  banner: {
    marginHorizontal: space.md,
    marginTop: space.xs,
    marginBottom: space.xxs,
    borderRadius: radius.control,
  },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
  },
  words: { flex: 1 },
}));
