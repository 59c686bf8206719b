import { historyEndpoints } from '@keystand/shared';
import { useLocalSearchParams } from 'expo-router';
import { HistoryScreen } from '@/features/history/history-screen';

export default function HistoryRoute() {
  const params = useLocalSearchParams<{ cashier?: string }>();
  return (
    <HistoryScreen opening={historyEndpoints.list.query.safeParse(params).data} cashier={params.cashier} />
  );
}
