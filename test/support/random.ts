export interface Random {
  between(min: number, max: number): number;
  /** A whole number from 0 up to, and not including, `count`. */
  below(count: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same run (Lehmer's generator, with Park and Miller's constants). */
export function seededRandom(seed = 1): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_000_003) % modulus || 1;
  const fraction = () => (state = (state * 48_271) % modulus) / modulus;
  const below = (count: number) => Math.floor(fraction() * count);
  return {
    between: (min, max) => min + fraction() * (max - min),
    below,
    pick: (items) => items[below(items.length)]!,
  };
}
