import { useState } from 'react';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useSession } from '@/lib/session';
import { useInbox } from './local-notifier';

/** A bell at the screen's edge, there while the local notifier holds messages, that opens their list. */
export function NotificationOverlay() {
  const { userId, notifications } = useInbox();
  const signedInId = useSession(({ profile }) => profile?.user.id);
  const [open, setOpen] = useState(false);
  if (userId !== signedInId || notifications.length === 0) return null;

  function clear() {
    setOpen(false);
    useInbox.setState({ notifications: [] });
  }

  return (
    <>
      <IconButton
        icon="notifications-outline"
        variant="primary"
        label="Notifications"
        count={notifications.length}
        onPress={() => setOpen(true)}
        style={{ position: 'absolute', right: 12, bottom: 150 }}
      />
      <Sheet
        open={open}
        title="Notifications"
        onClose={() => setOpen(false)}
        footer={<Button variant="secondary" label="Clear" onPress={clear} />}
      >
        {notifications.map(({ id, message, at }) => (
          <ListRow key={id} icon="notifications-outline" title={message} subtitle={at.toLocaleTimeString()} />
        ))}
      </Sheet>
    </>
  );
}
