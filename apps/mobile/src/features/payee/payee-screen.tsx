import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useSession } from '@/lib/session';
import { PayeeForm } from './payee-form';

export function PayeeScreen() {
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const site = useSession(({ sites }) => sites?.find(({ id }) => id === siteId));
  return site ? <PayeeForm site={site} /> : <NotFoundScreen />;
}
