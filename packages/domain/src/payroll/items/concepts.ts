/** Each concept's key in SAT's catalog `TipoPercepcion`, in the order of a payslip. */
const earningKeys = {
  wage: '001',
  doubleOvertime: '019',
  tripleOvertime: '019',
  restDayWork: '054',
  holidayWork: '055',
  sundayPremium: '020',
  vacationPremium: '021',
  retroactivePay: '001',
  bonus: '038',
  commission: '028',
  punctualityBonus: '010',
  attendanceBonus: '049',
  dailyAllowance: '038',
  transport: '036',
  groceryVouchers: '029',
  welfare: '056',
  savingsFund: '005',
  aguinaldo: '002',
  ptu: '003',
  vacationPayout: '001',
  seniorityPremium: '022',
  threeMonthsIndemnity: '025',
  serviceIndemnity: '025',
  separationPayment: '023',
} as const;

/** Catalog `TipoOtroPago`. These are part of the gross, and are not income. */
const otherPaymentKeys = {
  reimbursement: '999',
  isrCredit: '004',
  imssRefund: '999',
  infonavitRefund: '009',
} as const;

/** Catalog `TipoDeduccion`, in the order in which they are withheld. */
const deductionKeys = {
  paidInVouchers: '004',
  employerSavingsDeposit: '004',
  unworkedTime: '020',
  overpayment: '013',
  isr: '002',
  annualIsr: '002',
  priorYearIsr: '101',
  imss: '001',
  alimony: '007',
  infonavit: '010',
  fonacot: '011',
  unionDues: '019',
  wageAdvance: '012',
  loan: '004',
  damages: '004',
  savingsBank: '018',
  employeeSavingsDeposit: '004',
} as const;

export const satKeys = { ...earningKeys, ...otherPaymentKeys, ...deductionKeys };

export type Concept = keyof typeof satKeys;
export type EarningConcept = keyof typeof earningKeys;

export const concepts = Object.keys(satKeys) as Concept[];
export const earningConcepts = Object.keys(earningKeys) as EarningConcept[];

export const itemKinds = ['earning', 'otherPayment', 'deduction'] as const;
export type ItemKind = (typeof itemKinds)[number];

const kindsByConcept = new Map<string, ItemKind>([
  ...earningConcepts.map((concept) => [concept, 'earning'] as const),
  ...Object.keys(otherPaymentKeys).map((concept) => [concept, 'otherPayment'] as const),
]);

export function getItemKind(concept: Concept): ItemKind {
  return kindsByConcept.get(concept) ?? 'deduction';
}

/** LISR art. 95 taxes these apart from the month's income. */
export const severanceConcepts: Concept[] = [
  'seniorityPremium',
  'threeMonthsIndemnity',
  'serviceIndemnity',
  'separationPayment',
];

/** What a row of `payroll_entries` can pay or deduct. The engine derives every other concept. */
export const entryConcepts = [
  'bonus',
  'commission',
  'punctualityBonus',
  'attendanceBonus',
  'dailyAllowance',
  'transport',
  'groceryVouchers',
  'welfare',
  'savingsFund',
  'reimbursement',
  'isrCredit',
  'overpayment',
  'annualIsr',
  'alimony',
  'fonacot',
  'unionDues',
  'wageAdvance',
  'loan',
  'damages',
  'savingsBank',
] as const satisfies Concept[];
export type EntryConcept = (typeof entryConcepts)[number];
