import type { StatementIssue, TenantStatement } from '@keystand/shared';
import { router } from 'expo-router';
import { Linking, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { shareLink } from '@/lib/print';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';
import { useSendAgain } from './queries';

const kinds = {
  queued: 'info',
  sent: 'success',
  failed: 'error',
  refused: 'error',
  no_address: 'warning',
} as const;

/** How a statement's e-mail went, and the other ways to get it to its tenant. */
export function DeliveryCard({ statement, issued }: { statement: TenantStatement; issued: StatementIssue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sending = useSendAgain();
  const { tenantId, email, url, isDeleted, mergedInto } = statement;
  const { id, mail, mailTo } = issued;
  const needsAddress = (!email || mail === 'refused') && !isDeleted && !mergedInto;
  const look = { compact: true, variant: 'secondary', style: styles.fill } as const;
  const failed = () => toast(t('guest.sheet.failed'), 'error');

  async function send() {
    const isMeant = await confirm({
      title: t('statements.sendQuestion', { address: email }),
      message: mailTo && mailTo !== email ? t('statements.newLink', { address: mailTo }) : undefined,
      confirmLabel: t('statements.send'),
    });
    if (isMeant) sending.mutate([id]);
  }

  return (
    <Card>
      <Notice
        kind={kinds[mail]}
        icon="mail-outline"
        message={t(`statements.mail.${mail}`, { address: mailTo })}
      />
      <View style={styles.actions}>
        {!!email && (
          <Button
            {...look}
            label={t(mailTo ? 'statements.sendAgain' : 'statements.send')}
            busy={sending.isPending}
            onPress={send}
          />
        )}
        {needsAddress && (
          <Button
            {...look}
            label={t('statements.editAddress')}
            onPress={() => router.push(`/admin/tenants/${tenantId}`)}
          />
        )}
        {!!url && (
          <>
            <Button
              {...look}
              label={t('statements.shareLink')}
              onPress={() => shareLink(url).catch(failed)}
            />
            <Button
              {...look}
              label={t('statements.open')}
              onPress={() => Linking.openURL(url).catch(failed)}
            />
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  fill: { flexGrow: 1 },
}));
