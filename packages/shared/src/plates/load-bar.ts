import type { PlateKit } from '../contracts';

/** Weights are in the kit's own unit. */
export interface BarLoad {
  /** From the heaviest. */
  perSide: number[];
  total: number;
  /** The total less the target: 0 when it is met exactly. */
  difference: number;
}

// Whole thousandths, so that sums are exact.
const SCALE = 1000;
const whole = (weight: number) => Math.round(weight * SCALE);

interface Stock {
  /** The weight of one pair, in thousandths. */
  pair: number;
  pairs: number;
}

const sum = (pairs: readonly number[]) => pairs.reduce((total, pair) => total + pair, 0);
const repeated = (pair: number, count: number) => new Array<number>(count).fill(pair);

function greedily(stock: readonly Stock[], wanted: number): number[] {
  let left = wanted;
  return stock.flatMap(({ pair, pairs }) => {
    const count = Math.min(pairs, Math.floor(left / pair));
    left -= count * pair;
    return repeated(pair, count);
  });
}

/** A way to reach a load: some pairs of one size, on top of a lighter way. */
interface Way {
  pairs: number;
  added: readonly number[];
  from?: Way;
}

const pairsOf = (way: Way | undefined): number[] =>
  way ? [...pairsOf(way.from), ...way.added] : [];

/** The nearest load that the stock can make, lighter on a tie, in the fewest plates. */
function bySearch(stock: readonly Stock[], wanted: number, ceiling: number): number[] {
  const ways = new Map<number, Way>([[0, { pairs: 0, added: [] }]]);
  for (const { pair, pairs } of stock) {
    let left = Math.min(pairs, Math.floor(ceiling / pair));
    // Bundles of 1, 2, 4… pairs can make every count, in far fewer passes.
    for (let size = 1; left > 0; left -= size, size *= 2) {
      const added = repeated(pair, Math.min(size, left));
      for (const [load, from] of [...ways]) {
        const reached = load + pair * added.length;
        const count = from.pairs + added.length;
        if (reached <= ceiling && count < (ways.get(reached)?.pairs ?? Infinity)) {
          ways.set(reached, { pairs: count, added, from });
        }
      }
    }
  }
  const [nearest = 0] = [...ways.keys()].sort(
    (a, b) => Math.abs(a - wanted) - Math.abs(b - wanted) || a - b,
  );
  return pairsOf(ways.get(nearest));
}

/** The plates for a target, or for the closest achievable load. `null` below the bar's weight. */
export function loadBar(target: number, kit: PlateKit): BarLoad | null {
  const wanted = whole(target) - whole(kit.bar);
  if (wanted < 0) return null;

  const stock = kit.plates
    .map(({ weight, pairs = Infinity }) => ({ pair: 2 * whole(weight), pairs }))
    .filter(({ pair }) => pair > 0)
    .sort((a, b) => b.pair - a.pair);
  const greedy = greedily(stock, wanted);
  const remainder = wanted - sum(greedy);
  const pairs = remainder ? bySearch(stock, wanted, wanted + remainder) : greedy;
  // A load is made up the same way whether it was asked for or is only the closest.
  const usual = greedily(stock, sum(pairs));
  return {
    perSide: (sum(usual) === sum(pairs) ? usual : pairs).map((pair) => pair / 2 / SCALE),
    total: (whole(kit.bar) + sum(pairs)) / SCALE,
    difference: (sum(pairs) - wanted) / SCALE,
  };
}
