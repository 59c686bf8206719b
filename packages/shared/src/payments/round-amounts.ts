import { currencyDigits } from '../money';

const SUGGESTIONS = 3;

/** What a customer is likely to hand over: the amount owed, rounded up to ever larger notes. */
export function roundAmounts(owedMinor: number, currency: string) {
  const amounts = new Set<number>();
  for (let unit = 10 ** currencyDigits(currency); amounts.size < SUGGESTIONS; unit *= 10) {
    for (const note of [unit, 2 * unit, 5 * unit]) {
      const count = Math.max(1, Math.ceil(owedMinor / note));
      // Nobody counts out a thick wad, or several twos where a five would do.
      const most = note === 2 * unit ? 1 : 9;
      if (count <= most && count * note > owedMinor) amounts.add(count * note);
    }
  }
  return [...amounts].sort((a, b) => a - b).slice(0, SUGGESTIONS);
}
