import type { Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { HomeHeader } from '@/components/home-header';
import { LoadedBoard } from '@/components/loaded-board';
import { Screen } from '@/components/screen';
import { TicketOffer } from '@/features/guest-ticket/ticket-offer';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { Board } from './board';
import { DetailPane } from './detail-pane';
import { Dock } from './dock';

export function DeskHome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide, width } = useWidth();
  const listWidth = Math.min(440 * useTheme().textScale, width / 2);
  const [selectedId, setSelectedId] = useState<string>();

  function open({ id }: Vehicle) {
    Keyboard.dismiss();
    if (wide) setSelectedId(id);
    else router.navigate(`/vehicle/${id}`);
  }

  return (
    <Screen title={t('common.home')} header={<HomeHeader />} scroll={false} width="full">
      <View style={styles.panes}>
        <View style={wide ? { width: listWidth } : styles.alone}>
          <LoadedBoard>
            {(vehicles) => (
              <Board vehicles={vehicles} selectedId={wide ? selectedId : undefined} onOpen={open} />
            )}
          </LoadedBoard>
          <TicketOffer style={styles.offer} />
        </View>
        {wide && <DetailPane vehicleId={selectedId} />}
      </View>
      <Dock listWidth={listWidth} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  offer: { marginHorizontal: space.md, marginVertical: space.xs },
  panes: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
}));
