import { hasAccess } from '@keystand/shared';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { sendForAuthor } from '@/lib/queue';
import type { QueueEntry } from '@/lib/queue/entry';
import { useSession, useUser } from '@/lib/session';
import { EntryList } from './entry-list';
import { toastOnFailure } from './toast-on-failure';

/** What another user left on this phone. Only the desk of its site may read it or send it. */
export function LeftByAuthor({ name, entries }: { name: string; entries: QueueEntry[] }) {
  const { t } = useTranslation();
  const isDesk = hasAccess(useUser().role, 'desk');
  const sites = useSession((session) => session.sites);
  const sendable = entries.filter(({ siteId }) => isDesk && sites?.some(({ id }) => id === siteId));
  const closed = entries.length - sendable.length;

  async function send() {
    const confirmed = await confirm({
      title: t('sync.left.sendTitle', { name }),
      message: t('sync.left.sendMessage', { name }),
      confirmLabel: t('sync.left.sendConfirm'),
    });
    if (confirmed) await toastOnFailure(sendForAuthor(sendable));
  }

  return (
    <Section title={t('sync.left.title', { name })}>
      {sendable.length > 0 && (
        <>
          <EntryList entries={sendable} />
          <Button icon="cloud-upload-outline" label={t('sync.left.send')} onPress={send} />
        </>
      )}
      {closed > 0 && <Notice icon="time-outline" message={t('sync.left.waits', { count: closed, name })} />}
    </Section>
  );
}
