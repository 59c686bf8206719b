import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useWidth } from '@/theme';
import { IconButton } from './icon-button';
import { Layer } from './layer';
import { SheetBody } from './sheet-body';
import { SlidingPanel } from './sliding-panel';
import { TapShield } from './tap-shield';
import { Text } from './text';

export interface SheetFrameProps {
  onClose: () => void;
  title: string;
  /** Stays under the title while the rest scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** It ignores taps for a moment, since its buttons rise under the finger that opened it. */
  shielded?: boolean;
  children?: ReactNode;
}

/** The handle, and a strip of the screen behind. */
const HEADROOM = 48;

/** An open sheet: as tall as its content, up to the room left above the keyboard. */
export function SheetFrame({ onClose, title, header, footer, shielded, children }: SheetFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { narrow } = useWidth();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const maxHeight = useWindowDimensions().height - keyboard - insets.top - HEADROOM;

  return (
    <Layer label={title} onClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <View style={[styles.column, { marginBottom: keyboard }]}>
        <SlidingPanel onSwipedAway={onClose}>
          <View style={{ maxHeight, paddingBottom: keyboard ? 0 : insets.bottom }}>
            <View style={styles.heading}>
              <Text role="heading" aria-level={2} variant={narrow ? 'heading' : 'title'} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {!!header && <View style={styles.header}>{header}</View>}
            <SheetBody>{children}</SheetBody>
            {!!footer && <View style={styles.footer}>{footer}</View>}
            {shielded && <TapShield />}
          </View>
        </SlidingPanel>
      </View>
    </Layer>
  );
}

const useStyles = makeStyles(({ colours, size, space }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  column: { flex: 1, width: '100%', maxWidth: size.form, alignSelf: 'center', pointerEvents: 'box-none' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
}));
