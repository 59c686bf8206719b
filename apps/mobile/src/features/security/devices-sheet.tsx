import { type Device, deviceEndpoints } from '@keystand/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';

const RELOAD_MS = 10_000;

/** A user's signed-in devices, any of which but the one in hand can be signed out. */
export function DevicesSheet({ userId: id, onClose }: { userId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery({
    queryKey: ['devices', id],
    queryFn: () => api(deviceEndpoints.list, { params: { id } }),
    select: (devices) => [...devices].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent)),
    refetchInterval: RELOAD_MS,
  });
  const others = query.data?.filter(({ isCurrent }) => !isCurrent) ?? [];
  const isOwn = others.length !== query.data?.length;

  const endOne = (device: Device) => api(deviceEndpoints.end, { params: { id, sessionId: device.id } });
  const ending = useMutation({
    async mutationFn(which: Device | 'all') {
      if (which !== 'all') await endOne(which);
      else if (isOwn) await Promise.all(others.map(endOne));
      else await api(deviceEndpoints.endAll, { params: { id } });
    },
    onSuccess: () => toast(t('security.devices.ended')),
    onSettled: () => query.refetch(),
  });

  function rowOf(device: Device) {
    const name = device.deviceName ?? t('security.devices.unnamed');
    const lastSeen = t('security.devices.lastSeen', { when: format.dateTime(device.lastSeenAt) });
    return (
      <ListRow
        key={device.id}
        icon="phone-portrait-outline"
        tone={device.isCurrent ? 'success' : 'neutral'}
        title={name}
        subtitle={device.isCurrent ? t('security.devices.current') : lastSeen}
        trailing={
          !device.isCurrent && (
            <IconButton
              icon="log-out-outline"
              colour="danger"
              label={t('security.devices.endOne', { name })}
              disabled={ending.isPending}
              onPress={() => ending.mutate(device)}
            />
          )
        }
      />
    );
  }

  return (
    <Sheet
      open
      title={t('security.devices.title')}
      onClose={onClose}
      error={ending.error && errorText(ending.error)}
      footer={
        others.length > 0 && (
          <Button
            variant="danger"
            label={t(isOwn ? 'security.devices.endOthers' : 'security.devices.endAll')}
            busy={ending.isPending}
            onPress={() => ending.mutate('all')}
          />
        )
      }
    >
      <Text variant="secondary" colour="muted">
        {t(query.data?.length === 0 ? 'security.devices.none' : 'security.devices.hint')}
      </Text>
      <QueryView query={query}>{(devices) => <View>{devices.map(rowOf)}</View>}</QueryView>
    </Sheet>
  );
}
