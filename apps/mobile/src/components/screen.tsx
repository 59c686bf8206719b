import { useState, type ReactNode } from 'react';
import { Platform, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme';
import { keyboardScrollable } from './keyboard-scrollable';
import { PageTitle } from './page-title';
import { PendingBanner } from './pending-banner';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { TapShield } from './tap-shield';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the inner header, as `HomeHeader` does. */
  header?: ReactNode;
  /** `false` for a body that scrolls itself, such as a list. It then fills the screen, with no padding. */
  scroll?: boolean;
  width?: 'form' | 'wide' | 'full';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Its footer ignores taps for a moment, since it appears where a button has just been pressed. */
  shielded?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  scroll = true,
  width = 'form',
  footer,
  shielded,
  children,
  ...heading
}: ScreenProps) {
  const { space } = useTheme();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // Only a phone's keyboard lifts the footer over the fields.
  const measureFooter = Platform.select({
    native: (event: LayoutChangeEvent) => setFooterHeight(event.nativeEvent.layout.height - bottom),
  });
  const column = [styles.column, styles[width]];
  const clearance = footer ? 0 : bottom;

  return (
    <View role="main" style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      <PageTitle title={heading.title} />
      {header ?? <ScreenHeader {...heading} />}
      <PendingBanner />
      {scroll ? (
        <KeyboardAwareScrollView
          {...keyboardScrollable}
          bottomOffset={(footer ? footerHeight : 0) + space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrolled, { paddingBottom: clearance }]}
        >
          <View style={[column, styles.padded]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[column, styles.fill, { paddingBottom: clearance }]}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView
          onLayout={measureFooter}
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View style={[styles.column, styles.form, styles.actions]}>{footer}</View>
          {shielded && <TapShield />}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, size, space }) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: { width: '100%', alignSelf: 'center' },
  form: { maxWidth: size.form },
  wide: { maxWidth: size.wide },
  full: {},
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  padded: { flexGrow: 1, gap: space.md, padding: space.md },
  footer: { borderTopWidth: 1, borderColor: colours.divider, backgroundColor: colours.card },
  actions: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
