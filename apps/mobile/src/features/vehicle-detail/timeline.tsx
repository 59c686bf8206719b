import { formatMoment, type VehicleDetail } from '@keystand/shared';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Loading } from '@/components/loading';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { eventArrival, eventAuthor, eventText, timelineOf } from '@/features/vehicle/event-text';
import { useSiteOf } from '@/features/vehicle/use-site-of';
import { errorText, useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { makeStyles, stageTones, useTheme } from '@/theme';

export interface TimelineProps {
  vehicle: VehicleDetail;
  /** False while the server's events are missing, so that only this phone's are shown. */
  complete: boolean;
  error: unknown;
  retry: () => unknown;
}

export function Timeline({ vehicle, complete, ...load }: TimelineProps) {
  const { t } = useTranslation();
  const { money, timeZone, locale } = useFormat(useSiteOf(vehicle)?.timezone);
  const { tints } = useTheme();
  const styles = useStyles();
  const when = (moment: string) => formatMoment(moment, timeZone, locale, 'dayAndTime');
  const events = timelineOf(vehicle).map((event) => ({ ...event, arrival: eventArrival(event, t, when) }));
  return (
    <Section title={t('vehicle.section.timeline')}>
      {!complete && <MissingEvents {...load} />}
      {events.length > 0 && (
        <Card role="list" aria-label={t('vehicle.section.timeline')}>
          {events.map((event, index) => (
            <View key={event.id} role="listitem" style={styles.event}>
              <View style={styles.rail}>
                <View style={[styles.dot, { backgroundColor: tints[stageTones[event.to]].solid }]} />
                {index < events.length - 1 && <View style={styles.line} />}
              </View>
              <View style={styles.words}>
                <Text variant="label">{eventText(event, vehicle, t, money)}</Text>
                <Text variant="caption" colour="muted">
                  {joined([eventAuthor(event, vehicle, t), when(event.at)])}
                </Text>
                {!!event.arrival && (
                  <Text variant="caption" colour="warning">
                    {event.arrival}
                  </Text>
                )}
              </View>
            </View>
          ))}
        </Card>
      )}
    </Section>
  );
}

function MissingEvents({ error, retry }: Pick<TimelineProps, 'error' | 'retry'>) {
  const { t } = useTranslation();
  const online = useIsOnline();
  if (!online) return <Notice icon="cloud-offline-outline" message={t('vehicle.timelineOffline')} />;
  if (!error) return <Loading />;
  return (
    <Notice
      kind="error"
      message={errorText(error)}
      action={<Button compact variant="secondary" label={t('common.retry')} onPress={retry} />}
    />
  );
}

const DOT = 12;

const useStyles = makeStyles(({ colours, space, type }) => ({
  event: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center', gap: space.xxs, paddingTop: (type.label.lineHeight - DOT) / 2 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  line: { flex: 1, width: 2, marginBottom: -space.sm, backgroundColor: colours.divider },
  words: { flex: 1 },
}));
