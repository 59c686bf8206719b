import { minor } from '@keystand/shared';
import { useLocalSearchParams } from 'expo-router';
import { ClosedCashUpScreen } from '@/features/cash-up/closed-cash-up-screen';

export default function CashUpRoute() {
  const { id, unsavedMinor } = useLocalSearchParams<{ id: string; unsavedMinor?: string }>();
  return <ClosedCashUpScreen id={id} unsavedMinor={minor.safeParse(Number(unsavedMinor)).data} />;
}
