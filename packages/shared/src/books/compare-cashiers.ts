import { sumBy } from '../ledger/figures';
import { type Cashier, type CashierFigure, stayTraits } from './cashiers';

const FEWEST_STAYS = 20;
const FEWEST_CASES = 5;
const STANDARD_ERRORS = 3;
/** Over enough stays any difference is beyond chance, so it must be this large too. */
const RATIO = 1.5;

export type CashierTally = Omit<Cashier, 'standsOut'> & { paidSquares: number };

interface Sample {
  size: number;
  sum: number;
  squares: number;
}

const cases = (sum: number, size: number): Sample => ({ size, sum, squares: sum });
const mean = ({ sum, size }: Sample) => sum / size;

const pooled = (samples: Sample[]): Sample => ({
  size: sumBy(samples, ({ size }) => size),
  sum: sumBy(samples, ({ sum }) => sum),
  squares: sumBy(samples, ({ squares }) => squares),
});

/** A two-sample z-test with pooled variance, which says nothing of small samples. */
function isClearlyAbove(high: Sample, low: Sample, fewest: number) {
  if (Math.min(high.size, low.size) < fewest || high.sum < FEWEST_CASES) return false;
  const all = pooled([high, low]);
  const error = Math.sqrt((all.squares / all.size - mean(all) ** 2) * (1 / high.size + 1 / low.size));
  return mean(high) >= RATIO * mean(low) && mean(high) - mean(low) > STANDARD_ERRORS * error;
}

export const cashUpsOf = ({ cashUps }: Pick<Cashier, 'cashUps'>) => ({
  short: cashUps.filter(({ differenceMinor }) => differenceMinor < 0),
  over: cashUps.filter(({ differenceMinor }) => differenceMinor > 0),
  floats: cashUps.filter(({ floatChangeMinor }) => floatChangeMinor !== 0),
});

function oddFigures(one: CashierTally, others: CashierTally[]): CashierFigure[] {
  const sides = (sample: (tally: CashierTally) => Sample) =>
    [sample(one), pooled(others.map(sample))] as const;
  const [own, usual] = sides((tally) => ({
    size: tally.stays,
    sum: tally.paidMinor,
    squares: tally.paidSquares,
  }));
  const short = sides((tally) => cases(cashUpsOf(tally).short.length, tally.cashUps.length));
  return [
    ...(isClearlyAbove(usual, own, FEWEST_STAYS) ? ['takings' as const] : []),
    ...stayTraits.filter((trait) =>
      isClearlyAbove(...sides(({ traits, stays }) => cases(traits[trait], stays)), FEWEST_STAYS),
    ),
    ...(isClearlyAbove(...short, FEWEST_CASES) ? ['short' as const] : []),
  ];
}

/** Holds each of a site's cashiers against all the others. Whoever stands out comes first, and then the busiest. */
export const compareCashiers = (tallies: CashierTally[]): Cashier[] =>
  tallies
    .map((tally) => {
      const { paidSquares, ...cashier } = tally;
      return {
        ...cashier,
        standsOut: oddFigures(
          tally,
          tallies.filter((other) => other !== tally),
        ),
      };
    })
    .sort((a, b) => b.standsOut.length - a.standsOut.length || b.stays - a.stays);

export function cashierFigure<Figure>(
  cashier: Cashier,
  figure: CashierFigure,
  { money, count, share }: Record<'money' | 'count' | 'share', (value: number) => Figure>,
) {
  const { stays, paidMinor, traits } = cashier;
  switch (figure) {
    case 'stays':
      return count(stays);
    case 'takings':
      return money(stays && Math.round(paidMinor / stays));
    case 'short':
    case 'over':
      return money(sumBy(cashUpsOf(cashier)[figure], ({ differenceMinor }) => Math.abs(differenceMinor)));
    case 'floats':
      return count(cashUpsOf(cashier).floats.length);
    default:
      return share(stays && traits[figure] / stays);
  }
}
