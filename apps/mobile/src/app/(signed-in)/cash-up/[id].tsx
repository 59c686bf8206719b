import { useLocalSearchParams } from 'expo-router';
import { ClosedCashUpScreen } from '@/features/cash-up/closed-cash-up-screen';

export default function CashUpRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClosedCashUpScreen id={id} />;
}
