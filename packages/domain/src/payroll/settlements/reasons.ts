import type { TerminationCause } from '../../employees/employment';

/** The legal ground of a termination. The cause that IMSS is told does not determine it. */
export const settlementReasons = [
  'resignation',
  'contractEnd',
  'justifiedDismissal',
  'unjustifiedDismissal',
  'workerRescission',
  'closure',
  'death',
] as const;
export type SettlementReason = (typeof settlementReasons)[number];

/** A dismissal counts as unjustified, because the employer must prove its ground (LFT art. 48). */
export const defaultReasons: Record<TerminationCause, SettlementReason> = {
  resignation: 'resignation',
  contractEnd: 'contractEnd',
  abandonment: 'justifiedDismissal',
  absenteeism: 'justifiedDismissal',
  dismissal: 'unjustifiedDismissal',
  retirement: 'resignation',
  pension: 'resignation',
  death: 'death',
  closure: 'closure',
  other: 'resignation',
};

const MIN_YEARS_FOR_VOLUNTARY_PREMIUM = 15;

/** LFT arts. 162-III, 162-V and 436: whoever leaves by choice or by contract needs 15 years. */
export function isSeniorityPremiumDue(reason: SettlementReason, completedYears: number): boolean {
  const needsMinimumService = reason === 'resignation' || reason === 'contractEnd';
  return !needsMinimumService || completedYears >= MIN_YEARS_FOR_VOLUNTARY_PREMIUM;
}

/** LFT arts. 48, 52 and 436. */
export function isThreeMonthsIndemnityDue(reason: SettlementReason): boolean {
  return reason === 'unjustifiedDismissal' || reason === 'workerRescission' || reason === 'closure';
}

/** LFT art. 49: after a dismissal, it is owed only if reinstatement is refused, or by agreement. */
export function isServiceIndemnityOptional(reason: SettlementReason): boolean {
  return reason === 'unjustifiedDismissal';
}

/** LFT arts. 49, 50 and 52. */
export function isServiceIndemnityDue(reason: SettlementReason, isIncluded: boolean): boolean {
  return reason === 'workerRescission' || (isServiceIndemnityOptional(reason) && isIncluded);
}
