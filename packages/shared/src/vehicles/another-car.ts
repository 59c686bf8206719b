import leven from 'leven';
import { foldPlate } from '../check-in/plate-readings';
import { hasPlate } from '../check-in/plates';
import { searchKey } from '../text';
import { customerName, type StateEvent, type Vehicle } from './records';

/** How many differences make another car: each character of the plate is one, as is another make, colour or name. */
const ANOTHER_CAR = 3;
const SHORTEST_PART = 4;

const lettersOf = (text: string) => [...text].sort().join('');

/** Two characters that changed places are one slip. */
function slipsBetween(was: string, now: string) {
  const edits = leven(was, now);
  return edits === 2 && lettersOf(was) === lettersOf(now) ? 1 : edits;
}

/** Neither filled in, completed nor respelt. */
function isReplaced(typed: string, retyped: string) {
  const [was, now] = [searchKey(typed), searchKey(retyped)];
  return !now.includes(was) && slipsBetween(was, now) > was.length / 2;
}

export const replacedDetails = (before: Vehicle, after: Vehicle) =>
  Object.entries({
    make: isReplaced(before.make, after.make),
    colour: isReplaced(before.colour, after.colour),
    name: isReplaced(customerName(before), customerName(after)),
  }).flatMap(([detail, replaced]) => (replaced ? [detail] : []));

function plateDifferences(typed: string, retyped: string) {
  const [was, now] = [foldPlate(typed), foldPlate(retyped)];
  const isCompleted = !hasPlate(typed) || (was.length >= SHORTEST_PART && now.includes(was));
  if (isCompleted) return Number(was !== now);
  return isReplaced(was, now) ? ANOTHER_CAR : slipsBetween(was, now);
}

/** Where a stay's corrections, taken together, have made it another car's: the plate that it had before. */
export function plateOfOtherCar({ plate }: Vehicle, corrections: StateEvent['detail'][]) {
  const replaced = new Set(corrections.flatMap((correction) => correction.replaced ?? []));
  return [...corrections.flatMap(({ previousPlate }) => previousPlate ?? []), plate].find(
    (earlier) => plateDifferences(earlier, plate) + replaced.size >= ANOTHER_CAR,
  );
}
