import { randomUUID } from 'node:crypto';
import { dayInZone, priceStay, stayMinutes } from '@keystand/shared';
import { applyPreview, previewStatement, statementOf } from '../../support/bank-statement';
import { dataOf } from '../../support/client';
import { placeOf } from './real-money';

/**
 * One stay's steps. Each moves the real money, tells the API, and writes in the night's diary what it told. The stay's
 * account is kept here and never read from the server, which refuses a quote that differs from its own.
 * Its price is the guest's part: the unshared charge, less a tenant's `share`.
 */
export function deskFor(night, vehicle, [person, colleague], share = { feeMinor: 0, taxMinor: 0 }) {
  const { server, stand, books, money, diary, random, unit } = night;
  const { id: vehicleId } = vehicle;
  const purse = `purse of ${vehicle.token}`;
  const account = { price: null, waived: 0, undercharged: 0, goodwill: 0, rounding: 0, paid: 0, tips: 0 };

  const priceNow = () =>
    priceStay(stand.tariff, 'visitor', stayMinutes(vehicle.claimedAt, server.clock.now())).totalMinor -
    share.feeMinor -
    share.taxMinor;
  const charge = ({ price, waived, undercharged, goodwill, rounding } = account) =>
    (price ?? priceNow()) - waived - undercharged - goodwill + rounding;
  const owed = () => charge() - account.paid;
  const dueBy = (method) => (method === 'cash' && unit ? Math.round(owed() / unit) * unit : owed());
  const anyTip = () => random.pick(0, 0, 7, 150);

  function write(figures, by = person, at = server.clock.now()) {
    const { cashMinor = 0, qrMinor = 0, cardMinor = 0, tipMinor = 0, refundedMinor = 0 } = figures;
    account.paid += cashMinor + qrMinor + cardMinor - refundedMinor;
    account.tips += tipMinor;
    diary.push({ ...figures, userId: by.id, at });
    return diary.at(-1);
  }

  /** Half of the commands go twice, as after a lost reply. */
  async function send(by, path, body) {
    const key = randomUUID();
    const post = () => dataOf(by.post(path, body).set('Idempotency-Key', key));
    if (random.pick(true, false)) await post();
    return post();
  }

  /** What was `entered` is not what `really` moved, each by method. This gives the step that puts it right. */
  function mistake({ id }, by, { entered, really }, right, corrected) {
    const slipIn = (method) => (really[method] ?? 0) - (entered[method] ?? 0);
    const slip = { cash: slipIn('cash'), card: slipIn('card') };
    by.slips.add(slip);
    return async () => {
      await dataOf(books.changeMethod({ id }, { ...right, providerRef: randomUUID() }, colleague));
      by.slips.delete(slip);
      write(corrected, by);
    };
  }

  async function take(method, { by = person, partMinor = undefined, really = method } = {}) {
    const [quotedMinor, tipMinor] = [dueBy(method), anyTip()];
    const [amount, real] = [partMinor ?? quotedMinor, partMinor ?? dueBy(really)];
    const tender = { method, quotedMinor, tipMinor, amountMinor: partMinor, receivedMinor: amount + 500 };
    const payment = await send(by, '/payments', { vehicleId, onlyIfOwed: true, ...tender });
    money.move(real + tipMinor, purse, placeOf(really, by));
    if (!partMinor) {
      account.price ??= priceNow();
      account.rounding += amount - owed();
    }
    write({ [`${method}Minor`]: amount, tipMinor }, by);
    if (really === method) return undefined;
    const moved = { entered: { [method]: amount + tipMinor }, really: { [really]: real + tipMinor } };
    const putRight = mistake(
      payment,
      by,
      moved,
      { method: really },
      { [`${method}Minor`]: -amount, [`${really}Minor`]: real, correctedMinor: real },
    );
    return async () => {
      await putRight();
      account.rounding += real - amount;
    };
  }

  /** The terminal took the bill and a tip, and the desk typed each of them some way off. */
  async function mistypeCard(amountError, tipError) {
    const right = { method: 'card', amountMinor: owed(), tipMinor: anyTip() };
    const typed = {
      ...right,
      amountMinor: right.amountMinor + amountError,
      tipMinor: right.tipMinor + tipError,
    };
    const payment = await send(person, '/payments', { vehicleId, ...typed });
    const [really, entered] = [right, typed].map((card) => ({ card: card.amountMinor + card.tipMinor }));
    money.move(really.card, purse, placeOf('card', person));
    account.price = priceNow();
    write({ cardMinor: typed.amountMinor, tipMinor: typed.tipMinor });
    return mistake(payment, person, { entered, really }, right, {
      cardMinor: -amountError,
      tipMinor: -tipError,
      correctedMinor: right.amountMinor,
    });
  }

  /** Money on a phone with no signal stays with that phone. This gives the step that syncs it and hands it in. */
  function takeOffline(method, errorMinor) {
    const [occurredAt, price, quotedMinor] = [server.clock.now(), priceNow(), dueBy(method) + errorMinor];
    const tender = { method, quotedMinor, tipMinor: anyTip(), receivedMinor: quotedMinor + 500 };
    return async () => {
      await send(person, '/payments', { vehicleId, offline: true, occurredAt, ...tender });
      money.move(quotedMinor + tender.tipMinor, purse, placeOf(method, person));
      if (account.price === null && errorMinor === 0) account.rounding = quotedMinor - price;
      else if (account.price === null) account.undercharged = Math.max(0, price - quotedMinor);
      account.price ??= price;
      write({ [`${method}Minor`]: quotedMinor, tipMinor: tender.tipMinor }, person, occurredAt);
    };
  }

  async function refund(amountMinor, entered, really = entered) {
    const by = random.pick(person, colleague);
    const [payment] = (await stand.read(vehicle)).payments.filter(({ status }) => status === 'paid');
    const repaid = await dataOf(books.refund(payment, { amountMinor, method: entered }, by));
    money.move(amountMinor, placeOf(really, by), purse);
    account.goodwill += Math.max(0, amountMinor - Math.max(0, -owed()));
    write({ refundedMinor: amountMinor }, by);
    if (really === entered) return undefined;
    const moved = { entered: { [entered]: -amountMinor }, really: { [really]: -amountMinor } };
    return mistake(repaid, by, moved, { method: really }, { correctedMinor: amountMinor });
  }

  async function skip() {
    await books.skip(await stand.read(vehicle), {}, person);
    account.price = priceNow();
    account.waived = owed();
    write({ waivedMinor: account.waived });
  }

  async function showCode(fields = {}) {
    const code = await send(person, '/payments', { vehicleId, method: 'qr', tipMinor: anyTip(), ...fields });
    return { ...code, price: priceNow() };
  }

  /** Writes money on a code. What covers the fee that the code froze ends the stay. */
  function writeTransfer({ price }, { amountMinor, tipMinor }) {
    const line = write({ qrMinor: amountMinor, tipMinor });
    if (account.paid >= price) account.price ??= price;
    return line;
  }

  /** The guest's transfer. Nobody knows of it until the bank or the desk says so. */
  function guestPays(code, { amountMinor, tipMinor = 0 } = code) {
    money.move(amountMinor + tipMinor, purse, 'bank');
    return { code, amountMinor, tipMinor, providerRef: `UTR ${randomUUID()}` };
  }

  const channel = random.pick(...Array(6).fill('webhook'), 'statement', 'both');
  const statement = [];

  /** Each statement repeats the stay's earlier transfers, and the manager accepts what it suggests. */
  async function uploadStatement({ code, amountMinor, tipMinor, providerRef }) {
    const text = random.pick(code.reference, `${providerRef}/${code.reference}`);
    statement.push([dayInZone(server.clock.now(), stand.site.timezone), text, amountMinor + tipMinor]);
    const preview = await previewStatement(
      stand.manager,
      statementOf(statement, stand.organisation.currency),
    );
    const accepted = preview.suggestions.map(({ row }) => row.row);
    for (let tries = random.pick(1, 2); tries > 0; tries--)
      await applyPreview(stand.manager, preview, { accepted });
  }

  /** The bank's word takes the place of any line that the desk has `typed` for the transfer. */
  async function bankReports(transfer, typed = undefined) {
    const { code, amountMinor, tipMinor, providerRef } = transfer;
    if (channel !== 'webhook') await uploadStatement(transfer);
    for (let notices = channel === 'statement' ? 0 : random.pick(1, 2); notices > 0; notices--)
      expect(await books.bankPays(code, { amountMinor: amountMinor + tipMinor, providerRef })).toBe(200);
    if (typed) write({ qrMinor: -typed.qrMinor, tipMinor: -typed.tipMinor });
    writeTransfer(code, transfer);
  }

  async function bankFails(code, typed) {
    expect(await books.bankFails(code)).toBe(200);
    write({ qrMinor: -typed.qrMinor, tipMinor: -typed.tipMinor });
  }

  async function confirmByHand(code, providerRef) {
    await send(colleague, `/payments/${code.id}/confirm`, { providerRef });
    if (owed() <= 0) return undefined;
    return writeTransfer(code, { amountMinor: code.price - account.paid, tipMinor: code.tipMinor });
  }

  async function keepAsTip(tipMinor) {
    await send(person, `/payments/${(await stand.read(vehicle)).paymentId}/tip`);
    write({ qrMinor: -tipMinor, tipMinor });
  }

  return {
    stay: { vehicle, purse, account, charge, owed, share },
    steps: {
      take,
      mistypeCard,
      takeOffline,
      refund,
      skip,
      showCode,
      guestPays,
      bankReports,
      bankFails,
      confirmByHand,
      keepAsTip,
    },
    colleague,
  };
}
