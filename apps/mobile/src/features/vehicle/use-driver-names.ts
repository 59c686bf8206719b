import { useDrivers } from '@/lib/board';
import { useAssignableDrivers } from './use-assignable-drivers';

/** What the desk calls a driver: their first name, or else their surname, unless a colleague on duty has it too. */
export function useCallName() {
  const { drivers } = useDrivers();
  return (name: string) => {
    const taken = drivers.flatMap((other) =>
      other.onDuty && other.name !== name ? other.name.split(' ') : [],
    );
    const words = name.split(' ');
    return [words[0], words.at(-1)].find((word) => word && !taken.includes(word)) ?? name;
  };
}

/** Who gets a car in one tap: the driver that should come free first, as the guests' waits assume. */
export function useSuggestedDriver() {
  const [driver] = useAssignableDrivers();
  const callName = useCallName();
  return driver && { id: driver.id, name: driver.name, callName: callName(driver.name) };
}

export type SuggestedDriver = ReturnType<typeof useSuggestedDriver>;
