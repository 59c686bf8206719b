import type { Vehicle } from '@keystand/shared';

/** A vehicle is replaced, never changed, so its text is worked out once however often the board moves. */
export function oncePerVehicle(workOut: (vehicle: Vehicle) => string) {
  const texts = new WeakMap<Vehicle, string>();
  return (vehicle: Vehicle) => {
    const text = texts.get(vehicle) ?? workOut(vehicle);
    texts.set(vehicle, text);
    return text;
  };
}
