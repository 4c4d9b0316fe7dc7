import type { EntryConcept } from '../items/concepts';

/** `installments` repeats until a total is paid, and `recurring` until a date or without end. */
export const recurrences = ['once', 'recurring', 'installments'] as const;
export type Recurrence = (typeof recurrences)[number];

export interface ConceptRule {
  /** The first is the default. */
  recurrences: [Recurrence, ...Recurrence[]];
  /** A recurring entry may be a percentage instead of an amount. */
  allowsPercent?: boolean;
  /** The description holds the reference of a court order. */
  requiresDescription?: boolean;
  /** Owed to the employer (LFT art. 110-I). */
  isDebt?: boolean;
}

const rules = {
  bonus: { recurrences: ['once', 'recurring'], allowsPercent: true },
  commission: { recurrences: ['once', 'recurring'] },
  punctualityBonus: { recurrences: ['once', 'recurring'], allowsPercent: true },
  attendanceBonus: { recurrences: ['once', 'recurring'], allowsPercent: true },
  dailyAllowance: { recurrences: ['recurring'] },
  transport: { recurrences: ['recurring', 'once'] },
  groceryVouchers: { recurrences: ['recurring', 'once'], allowsPercent: true },
  welfare: { recurrences: ['once', 'recurring'], allowsPercent: true },
  savingsFund: { recurrences: ['recurring'], allowsPercent: true },
  reimbursement: { recurrences: ['once', 'recurring'] },
  alimony: {
    recurrences: ['recurring', 'installments'],
    allowsPercent: true,
    requiresDescription: true,
  },
  fonacot: { recurrences: ['installments', 'recurring'] },
  unionDues: { recurrences: ['recurring', 'once'], allowsPercent: true },
  wageAdvance: { recurrences: ['once', 'installments'], isDebt: true },
  loan: { recurrences: ['installments', 'once'], isDebt: true },
  damages: { recurrences: ['once', 'installments'], isDebt: true },
  savingsBank: { recurrences: ['recurring'], allowsPercent: true },
} satisfies Partial<Record<EntryConcept, ConceptRule>>;

/** What a clerk may enter. Only a calculation creates an entry of another concept. */
export type ManualConcept = keyof typeof rules;

export const conceptRules: Record<ManualConcept, ConceptRule> = rules;
export const manualConcepts = Object.keys(rules) as ManualConcept[];
export const debtConcepts = manualConcepts.filter((concept) => conceptRules[concept].isDebt);

export function isManualConcept(concept: EntryConcept): concept is ManualConcept {
  return concept in rules;
}
