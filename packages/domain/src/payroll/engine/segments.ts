export type Segment<Item> = [Item, ...Item[]];

/** Splits `items` between each two neighbors for which `isSameSegment` is false. */
export function splitIntoSegments<Item>(
  items: Item[],
  isSameSegment: (first: Item, item: Item) => boolean,
): Segment<Item>[] {
  const segments: Segment<Item>[] = [];
  for (const item of items) {
    const segment = segments.at(-1);
    if (segment && isSameSegment(segment[0], item)) segment.push(item);
    else segments.push([item]);
  }
  return segments;
}
