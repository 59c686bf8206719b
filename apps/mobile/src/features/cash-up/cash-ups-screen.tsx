import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { KeyCheckOffer } from '@/features/key-check/key-check-offer';
import { PayoutButton } from '@/features/payout/payout-button';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { makeStyles } from '@/theme';
import { CountSheet, type Holder } from './count-sheet';
import { OpenDrawers } from './open-drawers';
import { PastCashUps } from './past-cash-ups';
import { usePastCashUps } from './use-past-cash-ups';

export function CashUpsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const focused = useIsFocused();
  const [counting, setCounting] = useState<Holder>();
  const past = usePastCashUps();
  const isAllListed = past.isSuccess && !past.hasNextPage;
  const previousId =
    past.data?.find(({ userId }) => userId === user.id)?.id ?? (isAllListed ? null : undefined);

  return (
    <Screen title={t('cashUp.title')}>
      <Card>
        <View style={styles.heading}>
          <IconCircle name="cash-outline" tone="success" />
          <Text role="heading" aria-level={2} variant="heading">
            {t('cashUp.yourDrawer')}
          </Text>
        </View>
        <Text variant="secondary" colour="muted">
          {t('cashUp.blind')}
        </Text>
        <Button
          label={t('cashUp.countDrawer')}
          icon="calculator-outline"
          onPress={() => setCounting({ userId: user.id, userName: user.name, previousId })}
        />
        <PayoutButton />
      </Card>
      <KeyCheckOffer />
      {user.role === 'manager' && <OpenDrawers onCount={setCounting} />}
      <PastCashUps />
      {counting && <CountSheet holder={counting} open={focused} onClose={() => setCounting(undefined)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
