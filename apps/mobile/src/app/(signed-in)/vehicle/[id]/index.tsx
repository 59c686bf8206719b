import { useLocalSearchParams } from 'expo-router';
import { VehicleScreen } from '@/features/vehicle-detail/vehicle-screen';

export default function VehicleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VehicleScreen id={id} />;
}
