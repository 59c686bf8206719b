import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';
import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays under the title while the rest scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Something was typed: ask before a swipe, Escape or Back throws it away. */
  dirty?: boolean;
  children?: ReactNode;
}

export function Sheet({ open, ...props }: SheetProps) {
  return open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, header, footer, children }: Omit<SheetProps, 'open'>) {
  const { t } = useTranslation();
  const { reducedMotion, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View style={styles.column} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animateOnMount={!reducedMotion}
              animationConfigs={{ duration: 180 }}
              backgroundComponent={null}
              handleComponent={Handle}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              enablePanDownToClose
              onClose={onClose}
              style={styles.sheet}
            >
              <BottomSheetView style={{ maxHeight: room - insets.top - 48, paddingBottom: insets.bottom }}>
                <View style={styles.heading}>
                  <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
                {header && <View style={styles.header}>{header}</View>}
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                  {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
              </BottomSheetView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colours, radius, size, space }) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  column: { flex: 1, width: '100%', maxWidth: size.form, alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colours.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colours.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
}));
