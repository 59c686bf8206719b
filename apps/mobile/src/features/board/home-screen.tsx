import { DriverHome } from '@/features/drivers/driver-home';
import { useStand, useUser } from '@/lib/session';
import { DeskHome } from './desk-home';

/** Each role's Home. The key starts it afresh when the site or service changes. */
export function HomeScreen() {
  const { service } = useStand();
  const Home = useUser().role === 'driver' ? DriverHome : DeskHome;
  return <Home key={service.id} />;
}
