/** The part of `auditedEntities` for paying a payroll. */
export const paymentEntities = {
  paying_accounts: {
    nameFields: ['id'],
    fields: { id: 'bankAccount', role: 'payingAccountRole', customerNumber: 'text' },
  },
  // The log has no values of a calculated table, so only columns that never change can be shown.
  payment_lines: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', amount: 'money', disbursementId: 'disbursement' },
  },
  dispersal_files: {
    nameFields: ['name'],
    fields: {
      name: 'text',
      amount: 'money',
      paymentDate: 'date',
      disbursementId: 'disbursement',
      isDiscarded: 'boolean',
    },
    hiddenFields: ['layout', 'sequenceNumber', 'paymentCount'],
  },
} as const;
