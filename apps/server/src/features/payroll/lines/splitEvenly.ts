/** Consecutive slices of `items`, whose lengths differ by at most one. */
export function splitEvenly<Item>(items: Item[], sliceCount: number): Item[][] {
  const getStart = (index: number): number => Math.floor((items.length * index) / sliceCount);
  return Array.from({ length: sliceCount }, (_, index) =>
    items.slice(getStart(index), getStart(index + 1)),
  );
}
