import { type BankConnection, bankEndpoints, type Proof } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ProofSheet } from '@/features/security/proof-sheet';
import { api, queryClient } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';

const queryKey = ['bank-connection'];
const MASK = '•'.repeat(12);

function Connection({ url, secret, lastNoticeAt }: BankConnection) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  async function copy(text: string) {
    if (await setStringAsync(text)) toast(t('payment.bank.copied'));
  }

  async function rotate(body: Proof) {
    try {
      queryClient.setQueryData(queryKey, await api(bankEndpoints.rotateSecret, { body }));
    } catch (error) {
      // The secret may have been replaced and only the reply lost.
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    }
    toast(t('payment.bank.rotated'));
  }

  return (
    <>
      <Text variant="secondary" colour="muted">
        {t('payment.bank.intro')}
      </Text>
      {lastNoticeAt ? (
        <Notice kind="success" message={t('payment.bank.heard', { time: dateTime(lastNoticeAt) })} />
      ) : (
        <Notice message={t('payment.bank.silent')} />
      )}
      <Section title={t('payment.bank.url')}>
        <Card style={styles.card}>
          <Text variant="secondary" selectable style={styles.value}>
            {url}
          </Text>
          <IconButton icon="copy-outline" label={t('payment.bank.copyUrl')} onPress={() => copy(url)} />
        </Card>
      </Section>
      <Section title={t('payment.bank.secret')} hint={t('payment.bank.secretHint')}>
        <Card style={styles.card}>
          <Text variant="secondary" selectable={shown} aria-hidden={!shown} style={styles.value}>
            {shown ? secret : MASK}
          </Text>
          <IconButton
            icon={shown ? 'eye-off-outline' : 'eye-outline'}
            label={t(shown ? 'payment.bank.hide' : 'payment.bank.show')}
            onPress={() => setShown(!shown)}
          />
          <IconButton icon="copy-outline" label={t('payment.bank.copySecret')} onPress={() => copy(secret)} />
        </Card>
      </Section>
      <Button
        label={t('payment.bank.rotate')}
        icon="refresh"
        variant="secondary"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ProofSheet
          title={t('payment.bank.rotateTitle')}
          hint={t('payment.bank.rotateHint')}
          confirmLabel={t('payment.bank.rotate')}
          send={rotate}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function BankScreen() {
  const { t } = useTranslation();
  const query = useQuery({ queryKey, queryFn: () => api(bankEndpoints.connection, {}), gcTime: 0 });
  return (
    <Screen title={t('payment.bank.title')}>
      <QueryView query={query}>{(connection) => <Connection {...connection} />}</QueryView>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  value: { flex: 1, minWidth: 0 },
}));
