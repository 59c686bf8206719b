import { searchKey } from '../text';
import { ticketSecret } from '../vehicles/inputs';
import { customerName, type Vehicle } from '../vehicles/records';

/** The secret in a guest's link, whatever address the server had when the ticket was issued. */
export const ticketSecretIn = (text: string) =>
  ticketSecret.safeParse(/^https?:\/\/\S+\/t\/([^/?#\s]+)/i.exec(text.trim())?.[1]).data;

const searchTexts = new WeakMap<Vehicle, string>();

/** Worked out once for each copy of a vehicle, and not at each keystroke. */
function searchTextOf(vehicle: Vehicle) {
  const { token, plate, employeeCompany, colour, make, location, bay, keyHook } = vehicle;
  const text =
    searchTexts.get(vehicle) ??
    [token, plate, customerName(vehicle), employeeCompany, colour + make, location && location + bay, keyHook]
      .map((field) => searchKey(field ?? ''))
      .join(' ');
  searchTexts.set(vehicle, text);
  return text;
}

/**
 * The vehicles that hold every typed word, in any order, or the one whose ticket link was typed. The likeliest
 * comes first. A blank search gives `undefined`.
 */
export function searchVehicles(vehicles: Vehicle[], typed: string) {
  const secret = ticketSecretIn(typed);
  if (secret) return vehicles.filter((vehicle) => vehicle.ticketSecret === secret);

  const phrase = searchKey(typed);
  if (phrase === '') return undefined;
  const words = typed.split(/[\s,]+/).map(searchKey);
  const rank = (vehicle: Vehicle) =>
    [
      vehicle.token === phrase,
      searchTextOf(vehicle).split(' ').includes(phrase),
      vehicle.token.startsWith(phrase),
      searchTextOf(vehicle).includes(phrase),
      true,
    ].indexOf(true);
  return vehicles
    .filter((vehicle) => words.every((word) => searchTextOf(vehicle).includes(word)))
    .sort((a, b) => rank(a) - rank(b));
}
