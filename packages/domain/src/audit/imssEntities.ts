/** The part of `auditedEntities` for employer registrations and IMSS. */
export const imssEntities = {
  employer_registrations: {
    nameFields: ['name', 'number'],
    fields: {
      name: 'text',
      number: 'text',
      state: 'state',
      guideNumber: 'text',
      untaxedConcepts: 'concepts',
    },
  },
  registration_rates: {
    nameFields: ['registrationId', 'validFrom'],
    fields: {
      registrationId: 'registration',
      validFrom: 'date',
      workRiskPercent: 'percent',
      stateTaxPercent: 'percent',
    },
  },
  registration_members: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', registrationId: 'registration', validFrom: 'date' },
  },
  variable_wages: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', bimesterStart: 'date', dailyAmount: 'money' },
  },
  imss_profiles: {
    nameFields: ['id'],
    fields: {
      id: 'employee',
      familyClinic: 'number',
      postalCode: 'text',
      workerType: 'workerType',
      workSchedule: 'workSchedule',
    },
  },
  imss_settings: {
    nameFields: ['id'],
    fields: { id: 'company', startDate: 'date', suaRecordLength: 'number' },
  },
  imss_batches: {
    nameFields: ['type', 'createdDate'],
    fields: {
      type: 'movementType',
      registrationId: 'registration',
      createdDate: 'date',
      filedDate: 'date',
      guideNumber: 'text',
    },
    hiddenFields: ['sequenceNumber'],
  },
  imss_movements: {
    nameFields: ['employeeId', 'date'],
    fields: { employeeId: 'employee', date: 'date' },
  },
} as const;
