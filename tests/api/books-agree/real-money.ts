// The money that really moved, counted with none of the ledger's code.

export const FLOAT = 100_000;

/** Drawers, terminals, the bank account and guests' purses, each named by a string. What leaves one enters another. */
export function realMoney() {
  const held = new Map();
  const heldIn = (place) => held.get(place) ?? 0;
  function move(amount, from, to) {
    held.set(from, heldIn(from) - amount);
    held.set(to, heldIn(to) + amount);
  }
  return { heldIn, move };
}

/** Where money ends up that a person takes by a method. */
export const placeOf = (method, person) =>
  ({ cash: `drawer of ${person.id}`, card: `terminal of ${person.id}`, qr: 'bank' })[method];
