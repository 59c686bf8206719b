import { useDrivers } from '@/lib/board';
import { useAssignableDrivers } from './use-assignable-drivers';

const firstWord = (name: string) => name.split(' ')[0] ?? name;

/** What the desk calls a driver: their first name, unless a colleague on duty has it too. */
export function useCallName() {
  const { drivers } = useDrivers();
  return (name: string) =>
    drivers.some((other) => other.onDuty && other.name !== name && firstWord(other.name) === firstWord(name))
      ? name
      : firstWord(name);
}

/** Who gets a car in one tap: the driver that should come free first, as the guests' waits assume. */
export function useSuggestedDriver() {
  const [driver] = useAssignableDrivers();
  const callName = useCallName();
  return driver && { id: driver.id, name: driver.name, callName: callName(driver.name) };
}

export type SuggestedDriver = ReturnType<typeof useSuggestedDriver>;
