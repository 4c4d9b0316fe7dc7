import { BusinessRuleError } from './errors';

/** For each status, the statuses that may follow it. */
export type Transitions<Status extends string> = Record<Status, readonly Status[]>;

export function canTransition<Status extends string>(
  transitions: Transitions<Status>,
  from: Status,
  to: Status,
): boolean {
  return transitions[from].includes(to);
}

export function assertTransition<Status extends string>(
  transitions: Transitions<Status>,
  from: Status,
  to: Status,
): void {
  if (!canTransition(transitions, from, to)) {
    throw new BusinessRuleError('INVALID_TRANSITION', `status ${from} cannot change to ${to}`, {
      from,
      to,
    });
  }
}
