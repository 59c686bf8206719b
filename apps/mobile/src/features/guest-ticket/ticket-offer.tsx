import type { Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { QrCode } from '@/components/qr-code';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useVehicle } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme } from '@/theme';
import { TicketSheet } from './ticket-sheet';
import { useTicket } from './use-ticket';

/** About as long as a guest stays at the desk. */
const OFFERED_MS = 45_000;

const useOffer = create<{ vehicleId: string; expiry?: ReturnType<typeof setTimeout> }>(() => ({
  vehicleId: '',
}));
const holdOffer = () => clearTimeout(useOffer.getState().expiry);
const endOffer = () => useOffer.setState({ vehicleId: '' });

/** Has Home show this vehicle's ticket for a while. */
export function offerTicket(vehicleId: string) {
  holdOffer();
  useOffer.setState({ vehicleId, expiry: setTimeout(endOffer, OFFERED_MS) });
}

export function TicketOffer({ style }: { style?: StyleProp<ViewStyle> }) {
  const vehicle = useVehicle(useOffer().vehicleId);
  if (!vehicle || vehicle.state === 'handed_over') return null;
  return <TicketStrip vehicle={vehicle} style={style} />;
}

/** A ticket that the guest can scan as it is. It blocks nothing, so passing it over costs no tap. */
function TicketStrip({ vehicle, style }: { vehicle: Vehicle; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const ticket = useTicket(vehicle);
  if (!ticket) return null;

  const openSheet = () => {
    holdOffer();
    setOpen(true);
  };
  return (
    <Card style={[styles.strip, style]}>
      <Touchable aria-label={t('guest.sheet.show')} onPress={openSheet} style={styles.ticket}>
        <QrCode value={ticket.url} label={t('guest.sheet.code')} size={100} />
        <View style={styles.words}>
          <Text variant="heading">{t('guest.sheet.offer', { token: vehicle.token })}</Text>
          {!(cramped && ticket.active) && (
            <Text variant="caption" colour="muted">
              {t(ticket.active ? 'guest.sheet.offerHint' : 'guest.sheet.inactive')}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton variant="plain" icon="close" label={t('guest.sheet.dismiss')} onPress={endOffer} />
      <TicketSheet vehicle={vehicle} open={open} onClose={endOffer} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: space.xxs, paddingVertical: space.xxs },
  ticket: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
}));
