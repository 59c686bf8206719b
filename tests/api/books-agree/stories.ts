import { randomUUID } from 'node:crypto';

const METHODS = ['cash', 'card', 'qr'];
const otherThan = (method) => METHODS.filter((other) => other !== method);

/** A transfer's reference as a supervisor types it: in another case and spacing, or wrongly. */
const asTyped = ({ providerRef }, random) =>
  random.pick(providerRef.toUpperCase().replace(' ', ''), `${providerRef}7`);

/** Each way that a stay can be paid for. At a `yield`, time passes and other stays and cash-ups have their turn. */
export const stories = {
  async *cashOrCard({ take }, random) {
    yield take(random.pick('cash', 'card'));
  },
  async *skipped({ skip }) {
    yield skip();
  },
  async *partByCard({ take }, random, colleague) {
    yield take('card', { partMinor: random.int(1, 300) });
    await take('cash', { by: colleague });
  },
  async *partByQr({ showCode, guestPays, bankReports, take }, random) {
    yield bankReports(guestPays(await showCode({ amountMinor: random.int(1, 300) })));
    await take(random.pick('cash', 'card'));
  },
  async *wrongMethod({ take }, random) {
    const entered = random.pick('cash', 'card');
    const putRight = await take(entered, { really: random.pick(...otherThan(entered)) });
    yield;
    await putRight();
  },
  async *wrongCardAmounts({ mistypeCard }, random) {
    const putRight = await mistypeCard(...random.pick([0, 4500], [900, 0], [900, 4500]));
    yield;
    await putRight();
  },
  async *offline({ takeOffline }, random) {
    const sync = takeOffline(random.pick('cash', 'cash', 'card'), random.pick(0, -133, 133));
    yield;
    await sync();
  },
  async *cashAtTwoDesks({ takeOffline, take }, _random, colleague) {
    const sync = takeOffline('cash', 0);
    yield take('cash', { by: colleague });
    await sync();
  },
  async *qr({ showCode, guestPays, bankReports }) {
    const code = await showCode();
    yield;
    await bankReports(guestPays(code));
  },
  async *qrNeverPaid({ showCode, take }) {
    yield showCode();
    await take('cash');
  },
  async *qrPaidTwice({ showCode, guestPays, bankReports }) {
    const code = await showCode();
    yield bankReports(guestPays(code));
    await bankReports(guestPays(code, { amountMinor: code.amountMinor + code.tipMinor }));
  },
  async *qrAfterTheHandover({ showCode, take, skip, guestPays, confirmByHand, bankReports }, random) {
    const transfer = guestPays(await showCode({ tipMinor: 0 }));
    yield random.pick(() => take('cash'), skip)();
    if (random.pick(true, false)) yield confirmByHand(transfer.code, transfer.providerRef);
    await bankReports(transfer);
  },
  async *qrTooSmall({ showCode, guestPays, bankReports, take, skip }, random) {
    yield bankReports(guestPays(await showCode(), { amountMinor: 101 }));
    await random.pick(() => take('cash'), skip)();
  },
  async *qrTooLarge({ showCode, guestPays, bankReports, keepAsTip }, random) {
    const code = await showCode();
    yield bankReports(guestPays(code, { ...code, amountMinor: code.amountMinor + 90 }));
    if (random.pick(true, false)) await keepAsTip(90);
  },
  async *confirmedThenMatched({ showCode, guestPays, confirmByHand, bankReports }, random) {
    const transfer = guestPays(await showCode());
    const typedOn = random.pick(transfer.code, await showCode({ tipMinor: transfer.tipMinor }));
    yield;
    const typed = await confirmByHand(typedOn, asTyped(transfer, random));
    yield;
    await bankReports(transfer, typed);
  },
  async *restConfirmed({ showCode, guestPays, confirmByHand, bankReports }, random) {
    const code = await showCode();
    yield bankReports(guestPays(code, { amountMinor: 300 }));
    const rest = guestPays(code, { ...code, amountMinor: code.amountMinor - 300 });
    const typed = await confirmByHand(code, asTyped(rest, random));
    yield;
    await bankReports(rest, typed);
  },
  async *confirmedThenOverruled({ showCode, guestPays, confirmByHand, bankReports }, random) {
    const code = await showCode();
    const sent = random.pick({ amountMinor: 121 }, { ...code, amountMinor: code.amountMinor + 200 });
    const transfer = guestPays(code, sent);
    const typed = await confirmByHand(code, asTyped(transfer, random));
    yield;
    await bankReports(transfer, typed);
  },
  async *confirmedThenFailed({ showCode, confirmByHand, bankFails }, random) {
    const code = await showCode();
    for (let tries = random.pick(1, 2); tries > 0; tries--) {
      const typed = await confirmByHand(code, randomUUID());
      yield;
      await bankFails(code, typed);
    }
  },
};

/** What may follow any story: a debt is collected, and up to two refunds are made, some under the wrong method. */
export async function* afterwards({ stay: { account, owed }, steps: { take, refund } }, random) {
  yield;
  if (owed() > 0 && random.pick(true, false)) yield take(random.pick('cash', 'card'));
  for (let refunds = random.pick(0, 0, 1, 2); refunds > 0 && account.paid > 0; refunds--) {
    const due = owed() < 0 ? -owed() : account.paid;
    const entered = random.pick(...METHODS);
    const amountMinor = random.pick(due, random.int(1, account.paid));
    const putRight = await refund(amountMinor, entered, random.pick(entered, entered, ...METHODS));
    yield;
    await putRight?.();
  }
}
