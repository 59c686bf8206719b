import { privateLinkEndpoints, type PrivateLinkKind } from '@keystand/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { QrCode } from '@/components/qr-code';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { shareLink } from '@/lib/print';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';

export interface LinkOwner {
  kind: PrivateLinkKind;
  /** The employee's or the site's. */
  id: string;
  name: string;
}

export function PrivateLinkSheet({
  kind,
  id,
  name,
  open,
  onClose,
}: LinkOwner & { open: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { read, issue, end } = privateLinkEndpoints[kind];
  const params = { id };
  const query = useQuery({
    queryKey: [kind, id],
    queryFn: () => api(read, { params }),
    enabled: open,
    gcTime: 0,
  });
  const link = query.data;
  const change = useMutation({
    mutationFn: async (action: 'create' | 'replace' | 'end') =>
      action === 'end' ? api(end, { params }) : api(issue, { params, body: { replaces: link?.secret } }),
    // A change whose reply was lost may have been made.
    onSettled: () => query.refetch(),
  });

  async function stopLink(action: 'replace' | 'end') {
    const question = { title: t(`privateLinks.${action}Question`), message: t('privateLinks.stopsWorking') };
    if (await confirm({ ...question, confirmLabel: t(`privateLinks.${action}`), danger: true }))
      change.mutate(action);
  }

  const footer = link ? (
    <Button
      icon="share-outline"
      label={t('common.share')}
      busy={change.isPending}
      onPress={() => shareLink(link.url).catch(() => toast(t('privateLinks.shareFailed'), 'error'))}
    />
  ) : (
    link === null && (
      <Button
        label={t('privateLinks.create')}
        busy={change.isPending}
        onPress={() => change.mutate('create')}
      />
    )
  );

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t(`privateLinks.${kind}.title`)}
      error={change.error && errorText(change.error)}
      footer={footer}
    >
      <Text variant="secondary" colour="muted">
        {t(`privateLinks.${kind}.hint`, { name })}
      </Text>
      <QueryView query={query}>
        {() =>
          link && (
            <>
              <QrCode value={link.url} label={t('privateLinks.code')} size={220} />
              <Text variant="caption" align="center" selectable>
                {link.url}
              </Text>
              <View style={styles.actions}>
                {(['replace', 'end'] as const).map((action) => (
                  <Button
                    key={action}
                    compact
                    variant="quiet"
                    label={t(`privateLinks.${action}`)}
                    disabled={change.isPending}
                    onPress={() => stopLink(action)}
                    style={styles.action}
                  />
                ))}
              </View>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
}));
