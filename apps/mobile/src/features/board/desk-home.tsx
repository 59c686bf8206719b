import { View } from 'react-native';
import { HomeHeader } from '@/components/home-header';
import { LoadedBoard } from '@/components/loaded-board';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { Dock } from './dock';
import { Panes } from './panes';

export function DeskHome() {
  const { t } = useTranslation();
  const styles = useStyles();
  const listWidth = Math.min(440 * useTheme().textScale, useWidth().width / 2);
  return (
    <Screen title={t('common.home')} header={<HomeHeader />} scroll={false} width="full">
      <View style={styles.body}>
        <LoadedBoard>{(vehicles) => <Panes vehicles={vehicles} listWidth={listWidth} />}</LoadedBoard>
      </View>
      <Dock listWidth={listWidth} />
    </Screen>
  );
}

const useStyles = makeStyles(() => ({ body: { flex: 1 } }));
