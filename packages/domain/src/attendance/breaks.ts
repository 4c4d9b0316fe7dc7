import { z } from 'zod';
import { addMinutes, countMinutesBetween, timeSchema } from '../calendar';
import { describeIssue } from '../validation';

export const MAX_BREAK_COUNT = 3;
const MAX_BREAK_MINUTES = 240;

export const breakSchema = z.object({
  start: timeSchema,
  minutes: z.number().int().min(1).max(MAX_BREAK_MINUTES),
  /** LFT art. 64: a break is working time unless the employee may leave the workplace. */
  isPaid: z.boolean(),
});
export type Break = z.infer<typeof breakSchema>;

export const breakListSchema = z.array(breakSchema).max(MAX_BREAK_COUNT);

/** The wall-clock hours of a shift. An `end` before `start` is on the next day. */
export interface ShiftHours {
  start: string;
  end: string;
  breaks: Break[];
}

/** LFT art. 63: half an hour, here in the middle of the shift. */
export function getDefaultBreak({ start, end }: Pick<ShiftHours, 'start' | 'end'>): Break {
  const halfHourCount = Math.floor(countMinutesBetween(start, end) / 60);
  return { start: addMinutes(start, 30 * halfHourCount), minutes: 30, isPaid: true };
}

/** Whether every break lies inside the shift, and no two overlap. */
export function hasValidBreaks({ start, end, breaks }: ShiftHours): boolean {
  const offsets = breaks
    .map((item) => ({ offset: countMinutesBetween(start, item.start), minutes: item.minutes }))
    .sort((first, second) => first.offset - second.offset);
  return offsets.every(
    ({ offset, minutes }, index) =>
      offset + minutes <= (offsets[index + 1]?.offset ?? countMinutesBetween(start, end)),
  );
}

export const invalidBreaksError = {
  code: 'BREAK_OUTSIDE_SHIFT',
  detail: 'must lie between start and end, and not overlap',
};

export const breaksCheck = z.refine<Partial<ShiftHours>>(
  ({ start, end, breaks }) => !start || !end || !breaks || hasValidBreaks({ start, end, breaks }),
  describeIssue(invalidBreaksError.code, invalidBreaksError.detail, { path: ['breaks'] }),
);
