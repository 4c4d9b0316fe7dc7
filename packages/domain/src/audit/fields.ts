import type { Entity } from '../entities';
import { attendanceEntities } from './attendanceEntities';
import { financeEntities } from './financeEntities';
import { paymentEntities } from './paymentEntities';
import { imssEntities } from './imssEntities';
import { payrollEntities } from './payrollEntities';
import { scheduleEntities } from './scheduleEntities';
import { workforceEntities } from './workforceEntities';
import { yearEndEntities } from './yearEndEntities';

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
  ...workforceEntities,
  ...payrollEntities,
  ...imssEntities,
  ...paymentEntities,
  ...yearEndEntities,
  ...attendanceEntities,
  ...scheduleEntities,
  ...financeEntities,
} as const satisfies Record<Entity, AuditedEntity>;

/** The formats of a column that holds a record's id, with that record's table. `user` is one more. */
export const referencedEntities = {
  bankAccount: 'bank_accounts',
  company: 'companies',
  counterparty: 'counterparties',
  disbursement: 'disbursements',
  employee: 'employees',
  invoice: 'invoices',
  pattern: 'shift_patterns',
  payGroup: 'pay_groups',
  period: 'payroll_periods',
  plant: 'plants',
  project: 'projects',
  registration: 'employer_registrations',
  shift: 'shifts',
  transaction: 'bank_transactions',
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
