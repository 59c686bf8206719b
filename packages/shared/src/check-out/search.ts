import { foldPlate } from '../check-in/plate-readings';
import { searchKey } from '../text';
import { ticketSecret } from '../vehicles/inputs';
import { customerName, type Vehicle } from '../vehicles/records';

/** The secret in a guest's link, whatever address the server had when the ticket was issued. */
export const ticketSecretIn = (text: string) =>
  ticketSecret.safeParse(/^https?:\/\/\S+\/t\/([^/?#\s]+)/i.exec(text.trim())?.[1]).data;

const searchKeys = new WeakMap<Vehicle, { text: string; plate: string }>();

/** Worked out once for each copy of a vehicle, and not at each keystroke. */
function keysOf(vehicle: Vehicle) {
  const { token, plate, employeeCompany, colour, make, location, bay, keyHook } = vehicle;
  const keys = searchKeys.get(vehicle) ?? {
    text: [
      token,
      plate,
      customerName(vehicle),
      employeeCompany,
      colour + make,
      location && location + bay,
      keyHook,
    ]
      .map((field) => searchKey(field ?? ''))
      .join(' '),
    plate: foldPlate(plate),
  };
  searchKeys.set(vehicle, keys);
  return keys;
}

const termOf = (typed: string) => ({ text: searchKey(typed), plate: foldPlate(typed) });

const holds = (vehicle: Vehicle, { text, plate }: ReturnType<typeof termOf>) =>
  keysOf(vehicle).text.includes(text) || keysOf(vehicle).plate.includes(plate);

/**
 * The vehicles that hold every typed word, in any order, or the one whose ticket link was typed. The likeliest
 * comes first. A blank search gives `undefined`.
 */
export function searchVehicles(vehicles: Vehicle[], typed: string) {
  const secret = ticketSecretIn(typed);
  if (secret) return vehicles.filter((vehicle) => vehicle.ticketSecret === secret);

  const phrase = termOf(typed);
  if (phrase.text === '') return undefined;
  const words = typed.split(/[\s,]+/).map(termOf);
  const rank = (vehicle: Vehicle) =>
    [
      vehicle.token === phrase.text,
      keysOf(vehicle).text.split(' ').includes(phrase.text) || keysOf(vehicle).plate === phrase.plate,
      vehicle.token.startsWith(phrase.text),
      keysOf(vehicle).text.includes(phrase.text),
      true,
    ].indexOf(true);
  return vehicles
    .filter((vehicle) => words.every((word) => holds(vehicle, word)))
    .sort((a, b) => rank(a) - rank(b));
}
