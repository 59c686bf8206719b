import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/icon-button';
import { Layer } from '@/components/layer';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';

interface NightLayerProps {
  title: string;
  onClose: () => void;
  action: ReactNode;
  footer: ReactNode;
  /** Fills the screen, under the title and the footer. */
  children: ReactNode;
}

/** The dark full-screen frame of the photo viewer and the scanner. */
export function NightLayer({ title, onClose, action, footer, children }: NightLayerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <StatusBar style="light" />
      <View
        style={[
          styles.night,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.bar}>
          <IconButton variant="overlay" icon="close" label={t('common.close')} onPress={onClose} />
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            colour="onNight"
            align="center"
            style={styles.fill}
          >
            {title}
          </Text>
          {action}
        </View>
        <View style={styles.fill}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles(({ colours, size, space }) => ({
  night: { flex: 1, backgroundColor: colours.night },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  fill: { flex: 1 },
  footer: { width: '100%', maxWidth: size.form, alignSelf: 'center', gap: space.xs, padding: space.md },
}));
