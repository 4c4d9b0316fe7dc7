/** The part of `auditedEntities` for payroll. */
export const payrollEntities = {
  payroll_parameters: {
    nameFields: ['name'],
    fields: { name: 'parameterName', value: 'parameterValue', validFrom: 'date' },
  },
  payroll_settings: {
    nameFields: ['id'],
    fields: { id: 'company', deductsRestDayShare: 'boolean' },
  },
  payroll_periods: {
    nameFields: ['startDate', 'endDate'],
    fields: {
      startDate: 'date',
      endDate: 'date',
      kind: 'periodKind',
      payGroupId: 'payGroup',
      frequency: 'payFrequency',
      status: 'periodStatus',
      paymentDate: 'date',
      attendanceCutoffDate: 'date',
      employeeId: 'employee',
      reopenReason: 'text',
      netTotal: 'money',
      grossTotal: 'money',
      imssTotal: 'money',
      isrTotal: 'money',
      infonavitTotal: 'money',
      otherDeductionsTotal: 'money',
      employerCostTotal: 'money',
      lineCount: 'number',
      enteredCount: 'number',
      shortfallCount: 'number',
      belowMinimumWageCount: 'number',
      expiredParameters: 'expiredParameters',
    },
    hiddenFields: [
      'employerName',
      'employerRfc',
      'ruleSource',
      'bimonthlyCostTotal',
      'retirementTotal',
      'stateTaxTotal',
      'wageStartDate',
    ],
  },
  // The log has no values of a calculated table, so only columns that never change can be shown.
  payroll_lines: {
    nameFields: ['periodId', 'employeeId'],
    fields: { periodId: 'period', employeeId: 'employee' },
  },
  payroll_entered_values: {
    nameFields: ['employeeId', 'periodId'],
    fields: {
      employeeId: 'employee',
      periodId: 'period',
      daysWorked: 'number',
      imss: 'money',
      isr: 'money',
      infonavit: 'money',
      waivesAdjustment: 'boolean',
    },
  },
  payroll_settlements: {
    nameFields: ['periodId'],
    fields: {
      periodId: 'period',
      reason: 'settlementReason',
      includesServiceIndemnity: 'boolean',
      separationPayment: 'money',
    },
    hiddenFields: ['wageDayCount'],
  },
  payroll_changes: {
    nameFields: ['periodId', 'employeeId'],
    fields: { periodId: 'period', employeeId: 'employee' },
  },

  pay_groups: {
    nameFields: ['name'],
    fields: {
      name: 'text',
      frequency: 'payFrequency',
      paymentDelayDays: 'number',
      cutoffLeadDays: 'number',
    },
  },

  pay_group_members: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', payGroupId: 'payGroup', validFrom: 'date' },
  },

  payroll_entries: {
    nameFields: ['concept', 'employeeId'],
    fields: {
      employeeId: 'employee',
      concept: 'concept',
      description: 'text',
      startDate: 'date',
      endDate: 'date',
      amount: 'money',
      percent: 'percent',
      totalAmount: 'money',
      paidAmount: 'money',
    },
    hiddenFields: ['isPaidOff', 'isOpening', 'sourcePeriodId'],
  },

  payroll_openings: {
    nameFields: ['id'],
    fields: {
      id: 'employee',
      asOf: 'date',
      yearGross: 'money',
      yearTaxable: 'money',
      yearIsr: 'money',
      yearSubsidy: 'money',
      yearWagePay: 'money',
      yearAbsenceCount: 'number',
      exemptVacationPremium: 'money',
      exemptAguinaldo: 'money',
      exemptPtu: 'money',
      exemptWelfare: 'money',
      exemptSavingsFund: 'money',
      monthTaxable: 'money',
      monthIsr: 'money',
      monthSubsidy: 'money',
      monthSubsidyApplied: 'money',
      monthTaxDays: 'number',
      registeredSbc: 'money',
      bimesterVariablePay: 'money',
      bimesterWageDays: 'number',
    },
    hiddenFields: ['givenFigures', 'derivedFigures'],
  },

  variable_wages: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', bimesterStart: 'date', dailyAmount: 'money' },
  },
} as const;
