import { type Movement, paymentEndpoints } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { api, queryClient, useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';

/** A request that failed may still have been recorded, so this follows every one. */
export const reloadDrawer = () => void queryClient.invalidateQueries({ queryKey: ['cash-ups'] });

interface PayoutListProps {
  siteId: string;
  /** Whether it lists the payouts that a cash-up has counted, or the others. */
  counted: boolean;
  onCancel: (payout: Movement) => void;
}

export function PayoutList({ siteId, counted, onCancel }: PayoutListProps) {
  const { t } = useTranslation();
  const { money, dateTime } = useFormat();
  const {
    data = [],
    isError,
    refetch,
  } = useQuery({
    queryKey: ['cash-ups', 'payouts', siteId],
    queryFn: () => api(paymentEndpoints.payouts, { query: { siteId } }),
    enabled: useIsOnline(),
    staleTime: 0,
  });
  const payouts = data.filter((payout) => payout.counted === counted);
  const title = t(counted ? 'payment.payout.counted' : 'payment.payout.list');

  return (
    <>
      {isError && !counted && (
        <Notice
          kind="warning"
          message={t('payment.payout.listFailed')}
          action={<Button label={t('common.retry')} variant="secondary" compact onPress={refetch} />}
        />
      )}
      {payouts.length > 0 && (
        <View role="group" aria-label={title}>
          <Text variant="label">{title}</Text>
          {payouts.map((payout) => (
            <ListRow
              key={payout.id}
              title={joined([money(-payout.amountMinor), payout.note])}
              subtitle={dateTime(payout.paidAt)}
              trailing={
                <IconButton
                  icon="arrow-undo-outline"
                  label={joined([t('payment.payout.cancel'), payout.note], ', ')}
                  onPress={() => onCancel(payout)}
                />
              }
            />
          ))}
        </View>
      )}
    </>
  );
}
