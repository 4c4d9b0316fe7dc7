/** The part of `auditedEntities` for the aguinaldo, PTU and the annual ISR adjustment. */
export const yearEndEntities = {
  yearly_runs: {
    nameFields: ['periodId'],
    fields: {
      periodId: 'period',
      isrMethod: 'isrMethod',
      subtractsUnworkedDays: 'boolean',
      fund: 'money',
      unclaimedAmount: 'money',
    },
  },
  ptu_settings: {
    nameFields: ['employeeId', 'year'],
    fields: { employeeId: 'employee', year: 'year', ptuRole: 'ptuRole', enteredAverage: 'money' },
  },
  ptu_shares: {
    nameFields: ['periodId', 'employeeId'],
    fields: { periodId: 'period', employeeId: 'employee' },
  },
  own_return_notices: {
    nameFields: ['employeeId', 'year'],
    fields: { employeeId: 'employee', year: 'year' },
  },
} as const;
