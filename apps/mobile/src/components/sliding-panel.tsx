import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { makeStyles, useTheme } from '@/theme';

const slide = { duration: 220, easing: Easing.out(Easing.exp) };

/** Slides up from the bottom of its parent, as tall as its content, and can be swiped down by its handle. */
export function SlidingPanel({ onSwipedAway, children }: { onSwipedAway: () => void; children: ReactNode }) {
  const { reducedMotion } = useTheme();
  const styles = useStyles();
  const sheet = useRef<BottomSheet>(null);

  function closed() {
    onSwipedAway();
    // The owner may keep it open, to ask about typed text.
    requestAnimationFrame(() => sheet.current?.expand());
  }

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={!reducedMotion}
      animationConfigs={slide}
      backgroundComponent={null}
      handleComponent={Handle}
      enableContentPanningGesture={false}
      // Unclipped, so a browser cannot scroll the frame to reach a field that is still sliding in.
      detached
      enableOverDrag={false}
      enablePanDownToClose
      onClose={closed}
      style={styles.panel}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheet>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = makeStyles(({ colours, radius }) => ({
  panel: {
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
}));
