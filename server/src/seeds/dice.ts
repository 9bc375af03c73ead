/** Seeded chance, so that an invented school comes out the same each time. */
export interface Dice {
  chance(probability: number): boolean;
  between(lowest: number, highest: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function seededDice(seed: number): Dice {
  let state = seed;
  // The Park–Miller generator.
  const next = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const between = (lowest: number, highest: number): number =>
    lowest + Math.floor(next() * (highest - lowest + 1));
  return {
    chance: (probability) => next() < probability,
    between,
    pick: (items) => items[between(0, items.length - 1)]!,
  };
}
