import { hashSync } from 'bcryptjs';

/** Gives a manager a PIN that they have long had, and returns it as a request's proof. */
export async function provenPin({ db }, { id }, currentPin = '4711') {
  await db.query('UPDATE users SET "managerPinHash" = $1 WHERE id = $2', [hashSync(currentPin, 4), id]);
  return { currentPin };
}
