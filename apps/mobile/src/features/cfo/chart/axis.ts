// Floats are enough here: they position the line and name its ticks, and are never added up.

const MAX_INTERVAL_COUNT = 4;
const ROUND_FACTORS = [1, 2, 5, 10, 20];
const MARGIN_RATIO = 0.05;

export interface Axis {
  min: number;
  max: number;
  /** Round, evenly spaced values from `min` through `max`. */
  ticks: number[];
}

/** A nearly flat line gets a margin on both sides, so that its ticks stay short. */
function calculateBounds(values: number[]): [number, number] {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const margin = Math.floor(Math.max(highest, -lowest) * MARGIN_RATIO);
  if (margin < MAX_INTERVAL_COUNT)
    return [Math.min(lowest, 0), Math.max(highest, MAX_INTERVAL_COUNT)];
  return highest - lowest < 2 * margin ? [lowest - margin, highest + margin] : [lowest, highest];
}

export function calculateAxis(values: number[]): Axis {
  const [lowest, highest] = calculateBounds(values);
  const countIntervals = (step: number): number =>
    Math.ceil(highest / step) - Math.floor(lowest / step);

  const magnitude = 10 ** Math.floor(Math.log10((highest - lowest) / MAX_INTERVAL_COUNT));
  const roundSteps = ROUND_FACTORS.map((factor) => factor * magnitude);
  const step = Math.min(...roundSteps.filter((size) => countIntervals(size) <= MAX_INTERVAL_COUNT));
  const min = Math.floor(lowest / step) * step;
  const ticks = Array.from({ length: countIntervals(step) + 1 }, (_, index) => min + index * step);
  return { min, max: Math.max(...ticks), ticks };
}

/** 1,500,000 as 1.5 `million`. `Intl` has no compact notation in Hermes on iOS. */
export function abbreviateNumber(value: number): {
  value: number;
  unit: 'one' | 'thousand' | 'million';
} {
  if (Math.abs(value) >= 1e6) return { value: value / 1e6, unit: 'million' };
  if (Math.abs(value) >= 1e3) return { value: value / 1e3, unit: 'thousand' };
  return { value, unit: 'one' };
}
