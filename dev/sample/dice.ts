export interface Dice {
  /** A whole number from `least` to `most`. */
  between(least: number, most: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** Random choices that are the same for the same seed. */
export function seededDice(seed: number): Dice {
  const MODULUS = 2 ** 31 - 1;
  let state = ((seed * 7_919) % (MODULUS - 1)) + 1;
  const between = (least: number, most: number): number => {
    state = (state * 48_271) % MODULUS;
    return least + Math.floor((state / MODULUS) * (most - least + 1));
  };
  return {
    between,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}
