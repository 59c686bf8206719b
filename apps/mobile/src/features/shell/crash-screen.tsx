import { i18n } from '@keystand/shared';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Button } from '@/components/button';
import { DeadEnd } from './dead-end';
import { Providers } from './providers';
import { restart } from './restart';

/** Replaces the whole app when a screen throws. The queue lives outside React, so it keeps sending. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplash(), []);
  return (
    <Providers>
      <DeadEnd
        icon="construct-outline"
        tone="danger"
        title={i18n.t('common.crash.title')}
        hint={i18n.t('common.crash.hint')}
        action={
          <>
            <Button label={i18n.t('common.retry')} onPress={retry} />
            <Button label={i18n.t('common.crash.restart')} variant="secondary" onPress={restart} />
          </>
        }
      />
    </Providers>
  );
}
