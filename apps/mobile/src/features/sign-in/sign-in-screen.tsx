import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PageTitle } from '@/components/page-title';
import { Text } from '@/components/text';
import { Wordmark } from '@/components/wordmark';
import { useTranslation } from '@/lib/i18n';
import { useSwitching } from '@/lib/session';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { Backdrop } from './backdrop';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

/** Keeps the button under the focused field clear of the keyboard. */
const ROOM_FOR_BUTTON = 120;

export function SignInScreen() {
  const { t } = useTranslation();
  const { space } = useTheme();
  const styles = useStyles();
  const { medium } = useWidth();
  const { top, bottom } = useSafeAreaInsets();
  const switching = useSwitching();
  const [{ email, sent }, setStep] = useState({ email: switching.email ?? '', sent: false });

  return (
    <View role="main" style={styles.page}>
      <PageTitle title={t('signIn.title')} />
      <Backdrop />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={ROOM_FOR_BUTTON}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: top }]}
      >
        <View style={[styles.hero, !medium && styles.grow]}>
          <Wordmark size={60} />
          <Text variant="overline" colour="muted" align="center" style={styles.tagline}>
            {t('signIn.tagline')}
          </Text>
        </View>
        <View style={[styles.panel, medium ? styles.floating : { paddingBottom: bottom + space.xl }]}>
          {sent ? (
            <CodeForm email={email} onChangeEmail={() => setStep({ email, sent: false })} />
          ) : (
            <EmailForm email={email} onSent={(to) => setStep({ email: to, sent: true })} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, raisedShadow, space }) => ({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  hero: { alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  grow: { flexGrow: 1 },
  tagline: { letterSpacing: 4 },
  panel: {
    gap: space.md,
    padding: space.xl,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colours.card,
    boxShadow: raisedShadow,
  },
  floating: {
    width: 460,
    alignSelf: 'center',
    marginBottom: 64,
    padding: space.xxl,
    borderRadius: radius.panel,
  },
}));
