import { groupItems } from '../../../groupItems';

/** Finds the targets of one key that are not taken, in their original order. */
export type TargetIndex<Target> = (key: string, maxCount: number) => Target[];

/**
 * Several indexes may share `takenTargets`. A lookup discards the taken targets that it passes, so
 * many lines with one key cost linear time.
 */
export function createTargetIndex<Target>(
  targets: Target[],
  takenTargets: Set<Target>,
  getKey: (target: Target) => string,
): TargetIndex<Target> {
  let stacksByKey: Map<string, Target[]> | undefined;

  return (key, maxCount) => {
    stacksByKey ??= groupItems([...targets].reverse(), getKey);
    const stack = stacksByKey.get(key) ?? [];
    const foundTargets: Target[] = [];
    while (foundTargets.length < maxCount && stack.length > 0) {
      const target = stack.pop() as Target;
      if (!takenTargets.has(target)) foundTargets.push(target);
    }
    stack.push(...[...foundTargets].reverse());
    return foundTargets;
  };
}
