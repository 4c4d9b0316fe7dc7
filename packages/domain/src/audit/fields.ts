import type { Entity } from '../entities';

interface AuditedEntity {
  /** The fields whose values name a record. */
  nameFields: readonly string[];
  /** The format of each field that the viewer shows, in this order. The API sends no other. */
  fields: Record<string, string>;
  /** Columns that repeat another field, or mean nothing to an owner. */
  hiddenFields?: readonly string[];
}

/** Every column of every audited table. A test compares this with the database's catalog. */
export const auditedEntities = {
  companies: {
    nameFields: ['name'],
    fields: { name: 'text', rfc: 'text', employerReg: 'text', timeZone: 'timeZone' },
    hiddenFields: ['createdAt'],
  },
  members: { nameFields: ['userId'], fields: { userId: 'user', isOwner: 'boolean' } },
  memberships: {
    nameFields: ['userId', 'module'],
    fields: { userId: 'user', module: 'module', level: 'level' },
  },
  invitations: {
    nameFields: ['employeeId', 'email'],
    fields: {
      employeeId: 'employee',
      email: 'text',
      accessLevels: 'accessLevels',
      isOwner: 'boolean',
      invitedBy: 'user',
      expiresAt: 'instant',
    },
  },
  plants: {
    nameFields: ['name'],
    fields: {
      name: 'text',
      radiusM: 'meters',
      wageZone: 'wageZone',
      timeZone: 'timeZone',
      lat: 'coordinate',
      lng: 'coordinate',
    },
  },
  projects: { nameFields: ['name'], fields: { name: 'text', plantId: 'plant', active: 'boolean' } },
  employees: {
    nameFields: ['name'],
    fields: {
      name: 'text',
      status: 'employeeStatus',
      hireDate: 'date',
      terminationDate: 'date',
      terminationCause: 'terminationCause',
      employeeNumber: 'text',
      position: 'text',
      projectId: 'project',
      phone: 'phone',
      userId: 'user',
      givenNames: 'text',
      paternalSurname: 'text',
      maternalSurname: 'text',
    },
    hiddenFields: ['statusBeforeTermination'],
  },
  employee_identities: {
    nameFields: ['id'],
    fields: {
      id: 'employee',
      curp: 'text',
      rfc: 'text',
      nss: 'text',
      clabe: 'text',
      infonavitCredit: 'text',
      infonavitCreditType: 'infonavitCreditType',
      infonavitCreditValue: 'infonavitCreditValue',
      infonavitStartDate: 'date',
      workDaysPerWeek: 'number',
      appliesSubsidy: 'boolean',
    },
    hiddenFields: ['earlierInfonavitNotices'],
  },
  employee_wages: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', dailyWage: 'money', validFrom: 'date' },
  },
  past_employments: {
    nameFields: ['employeeId'],
    fields: {
      employeeId: 'employee',
      hireDate: 'date',
      terminationDate: 'date',
      terminationCause: 'terminationCause',
    },
  },
  project_assignments: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', projectId: 'project', validFrom: 'date' },
  },
  documents: {
    nameFields: ['employeeId', 'type'],
    fields: {
      employeeId: 'employee',
      type: 'documentType',
      mime: 'fileType',
      uploadedAt: 'instant',
      isFromPastEmployment: 'boolean',
    },
    hiddenFields: ['fileKey', 'createdAt'],
  },
  contracts: {
    nameFields: ['employeeId'],
    fields: {
      employeeId: 'employee',
      kind: 'contractKind',
      startDate: 'date',
      endDate: 'date',
      terminationDate: 'date',
      mime: 'fileType',
      uploadedAt: 'instant',
    },
    hiddenFields: ['fileKey'],
  },
  candidates: {
    nameFields: ['name'],
    fields: {
      name: 'text',
      stage: 'candidateStage',
      rejectReason: 'text',
      position: 'text',
      phone: 'phone',
      plantId: 'plant',
      expectedArrival: 'date',
      arrivedAt: 'instant',
      employeeId: 'employee',
    },
    hiddenFields: ['stageChangedAt', 'rank'],
  },
  shifts: {
    nameFields: ['employeeId', 'date'],
    fields: {
      employeeId: 'employee',
      date: 'date',
      startTime: 'time',
      endTime: 'time',
      plantId: 'plant',
    },
    hiddenFields: ['startsAt', 'endsAt'],
  },
  check_ins: {
    nameFields: ['employeeId'],
    fields: {
      employeeId: 'employee',
      kind: 'checkInKind',
      at: 'instant',
      plantId: 'plant',
      shiftId: 'shift',
      deviceAt: 'instant',
      distanceM: 'meters',
      accuracyM: 'meters',
      lat: 'coordinate',
      lng: 'coordinate',
      isMocked: 'boolean',
    },
    hiddenFields: ['isClockCorrected', 'receivedAt'],
  },
  attendance_adjustments: {
    nameFields: ['employeeId', 'shiftId'],
    fields: {
      employeeId: 'employee',
      shiftId: 'shift',
      type: 'adjustmentType',
      reason: 'text',
      checkInAt: 'instant',
      checkOutAt: 'instant',
    },
    hiddenFields: ['sequenceNumber', 'checkInId', 'authorId', 'authorName', 'createdAt'],
  },
  alerts: {
    nameFields: ['employeeId', 'type'],
    fields: {
      employeeId: 'employee',
      type: 'alertType',
      shiftId: 'shift',
      status: 'alertStatus',
      note: 'text',
      dueAt: 'instant',
      resolvedAt: 'instant',
      resolvedBy: 'user',
    },
    hiddenFields: ['severity', 'severityRank'],
  },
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
      status: 'periodStatus',
      paymentDate: 'date',
      netTotal: 'money',
      grossTotal: 'money',
      imssTotal: 'money',
      isrTotal: 'money',
      infonavitTotal: 'money',
      lineCount: 'number',
      enteredCount: 'number',
      shortfallCount: 'number',
      belowMinimumWageCount: 'number',
      expiredParameters: 'expiredParameters',
    },
    hiddenFields: ['employerName', 'employerRfc', 'employerReg'],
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
    },
  },
  exchange_rates: { nameFields: [], fields: {} },
  counterparties: { nameFields: [], fields: {} },
  invoices: { nameFields: [], fields: {} },
  invoice_events: { nameFields: [], fields: {} },
  invoice_settlements: { nameFields: [], fields: {} },
  invoice_relations: { nameFields: [], fields: {} },
  expected_invoice_files: { nameFields: [], fields: {} },
  invoice_imports: { nameFields: [], fields: {} },
  bank_accounts: { nameFields: [], fields: {} },
  bank_transactions: { nameFields: [], fields: {} },
  disbursements: { nameFields: [], fields: {} },
  disbursement_allocations: { nameFields: [], fields: {} },
  statement_imports: { nameFields: [], fields: {} },
  statement_lines: { nameFields: [], fields: {} },
  taxpayer_lists: { nameFields: [], fields: {} },
  listed_taxpayers: { nameFields: [], fields: {} },
  compliance_settings: { nameFields: [], fields: {} },
  tax_filings: { nameFields: [], fields: {} },
  vat_credits: { nameFields: [], fields: {} },
  vat_balances: { nameFields: [], fields: {} },
  diot_suppliers: { nameFields: [], fields: {} },
} as const satisfies Record<Entity, AuditedEntity>;

/** The formats of a column that holds a record's id, with that record's table. `user` is one more. */
export const referencedEntities = {
  company: 'companies',
  employee: 'employees',
  period: 'payroll_periods',
  plant: 'plants',
  project: 'projects',
  shift: 'shifts',
} as const satisfies Partial<Record<FieldFormat, Entity>>;

type Fields<Name extends Entity> = (typeof auditedEntities)[Name]['fields'];
export type AuditedField = { [Name in Entity]: keyof Fields<Name> }[Entity];
export type FieldFormat = { [Name in Entity]: Fields<Name>[keyof Fields<Name>] }[Entity];
type ReferenceFormat = keyof typeof referencedEntities;
export type ValueFormat = Exclude<FieldFormat, ReferenceFormat>;

export function isReferenceFormat(format: string): format is ReferenceFormat {
  return format in referencedEntities;
}

export const entityNames = Object.keys(auditedEntities) as Entity[];

export function getAuditedEntity(entity: Entity): AuditedEntity {
  return auditedEntities[entity];
}

export function listAuditedFields(entity: Entity): [AuditedField, FieldFormat][] {
  return Object.entries(auditedEntities[entity].fields) as [AuditedField, FieldFormat][];
}
