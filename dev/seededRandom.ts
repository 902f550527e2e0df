import { hash } from 'node:crypto';

/** A number from 0 up to 1 that depends only on its keys, so sample data is the same each time. */
export function chance(...keys: (string | number)[]): number {
  return hash('sha256', keys.join(' '), 'buffer').readUInt32BE() / 2 ** 32;
}

/** The item at an index that may run past the end. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function pick<Item>(
  items: readonly Item[],
  ...keys: (string | number)[]
): Item {
  return cycle(items, Math.floor(chance(...keys) * items.length));
}
