export const branches = [
  'fixedQuota',
  'excessOver3Uma',
  'cashBenefits',
  'pensionersMedical',
  'disabilityAndLife',
  'nursery',
  'workRisk',
  'oldAge',
  'retirement',
  'housing',
] as const;
export type Branch = (typeof branches)[number];

/** `housing` is INFONAVIT's 5%, and `employeeShare` what LSS art. 36 shifts to the employer. */
export const employerCostNames = [...branches, 'employeeShare', 'stateTax'] as const;
export type EmployerCostName = (typeof employerCostNames)[number];
