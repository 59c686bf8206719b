import { customerName, type Vehicle } from '@keystand/shared';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { QrCode } from '@/components/qr-code';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { PrivateLinkRow } from '@/features/private-links/private-link-row';
import { useTranslation } from '@/lib/i18n';
import { printHtml, shareLink } from '@/lib/print';
import { useProfile, useStand } from '@/lib/session';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';
import { ticketSlipHtml } from './ticket-slip';
import { useTicket } from './use-ticket';

interface TicketSheetProps {
  vehicle: Vehicle;
  open: boolean;
  onClose: () => void;
}

export function TicketSheet({ vehicle, open, onClose }: TicketSheetProps) {
  const { t, language, locale } = useTranslation();
  const styles = useStyles();
  const { organisation } = useProfile();
  const { site } = useStand();
  const ticket = useTicket(vehicle);
  if (!ticket) return null;

  const sayFailed = () => toast(t('guest.sheet.failed'), 'error');
  const print = () =>
    ticketSlipHtml(ticket.url, { vehicle, organisation, site, language, locale })
      .then((slip) => printHtml(slip, 'slip'))
      .catch(sayFailed);
  const share = () => shareLink(ticket.url).catch(sayFailed);

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('guest.sheet.title')}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="print-outline"
            label={t('common.print')}
            onPress={print}
            style={styles.action}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            onPress={share}
            style={styles.action}
          />
        </View>
      }
    >
      {!ticket.active && (
        <Notice
          kind="warning"
          icon="cloud-offline-outline"
          title={t('guest.sheet.inactive')}
          message={t('guest.sheet.inactiveHint')}
        />
      )}
      <QrCode value={ticket.url} label={t('guest.sheet.code')} size={248} />
      <View>
        <Text variant="title" align="center">
          {vehicle.token} · {vehicle.plate}
        </Text>
        <Text variant="secondary" colour="muted" align="center">
          {t('guest.sheet.hint')}
        </Text>
      </View>
      {ticket.active && vehicle.employeeId !== null && (
        <PrivateLinkRow kind="employeeLink" id={vehicle.employeeId} name={customerName(vehicle)} />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
}));
