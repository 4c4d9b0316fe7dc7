import { requireReadInAny, type AccessRule } from './access';
import { invoiceReadRule } from './invoices/schemas';
import { treasuryReadRule } from './treasury/accountSchemas';

/** The modules that show employees by name, and so also their plants and projects. */
export const directoryReadRule = requireReadInAny('employees', 'attendance', 'payroll', 'projects');

export const plantReadRule: AccessRule = {
  anyOf: [directoryReadRule, { recruit: 'read' }, 'employee'],
};

/**
 * Every company table, with the members that are notified when it changes: those who read the
 * table, or a figure derived from it. Employees are left out where a table changes for all of them
 * at once and often, such as `check_ins`, or each check-in would make every phone refetch.
 */
export const entityEventRules = {
  companies: 'member',
  members: 'member',
  memberships: 'member',
  invitations: { employees: 'write', payroll: 'read' },
  plants: plantReadRule,
  projects: plantReadRule,
  employees: { anyOf: [directoryReadRule, { dashboard: 'read' }] },
  employee_identities: requireReadInAny('employees', 'payroll'),
  employee_wages: requireReadInAny('employees', 'payroll'),
  past_employments: requireReadInAny('employees', 'payroll'),
  project_assignments: directoryReadRule,
  documents: { employees: 'read' },
  contracts: { employees: 'read' },
  candidates: { recruit: 'read' },
  shifts: { anyOf: [requireReadInAny('attendance', 'dashboard'), 'employee'] },
  check_ins: requireReadInAny('attendance', 'dashboard'),
  attendance_adjustments: requireReadInAny('attendance', 'dashboard'),
  check_in_reviews: requireReadInAny('attendance', 'dashboard'),
  overtime_decisions: { attendance: 'read' },
  holidays: { anyOf: [{ attendance: 'read' }, 'employee'] },
  leaves: { anyOf: [requireReadInAny('attendance', 'payroll', 'dashboard'), 'employee'] },
  vacation_adjustments: { anyOf: [requireReadInAny('attendance', 'payroll'), 'employee'] },
  correction_requests: { anyOf: [{ attendance: 'read' }, 'employee'] },
  shift_templates: { attendance: 'read' },
  shift_patterns: { attendance: 'read' },
  schedule_assignments: { attendance: 'read' },
  schedule_members: { attendance: 'read' },
  schedule_exceptions: { attendance: 'read' },
  overtime_candidates: { attendance: 'read' },
  schedule_runs: { attendance: 'read' },
  time_clock_users: { attendance: 'read' },
  time_clock_imports: { attendance: 'read' },
  alerts: requireReadInAny('attendance', 'dashboard'),
  payroll_parameters: { payroll: 'read' },
  payroll_settings: { payroll: 'read' },
  payroll_periods: { anyOf: [requireReadInAny('payroll', 'treasury', 'cfo'), 'employee'] },
  yearly_runs: { payroll: 'read' },
  ptu_settings: { payroll: 'read' },
  ptu_shares: { payroll: 'read' },
  own_return_notices: { payroll: 'read' },
  payroll_lines: { payroll: 'read' },
  payroll_settlements: { payroll: 'read' },
  payroll_entered_values: { payroll: 'read' },
  pay_groups: requireReadInAny('payroll', 'treasury', 'cfo'),
  pay_group_members: { payroll: 'read' },
  employer_registrations: { payroll: 'read' },
  registration_rates: { payroll: 'read' },
  registration_members: requireReadInAny('employees', 'payroll'),
  imss_profiles: requireReadInAny('employees', 'payroll'),
  imss_settings: { payroll: 'read' },
  imss_batches: { payroll: 'read' },
  imss_movements: { payroll: 'read' },
  payroll_entries: { payroll: 'read' },
  payroll_openings: { payroll: 'read' },
  variable_wages: requireReadInAny('employees', 'payroll'),
  payroll_changes: { payroll: 'read' },
  paying_accounts: { payroll: 'read' },
  payment_lines: { payroll: 'read' },
  dispersal_files: { payroll: 'read' },
  exchange_rates: invoiceReadRule,
  counterparties: invoiceReadRule,
  invoices: invoiceReadRule,
  invoice_events: invoiceReadRule,
  invoice_settlements: invoiceReadRule,
  invoice_relations: invoiceReadRule,
  expected_invoice_files: invoiceReadRule,
  invoice_imports: { invoices: 'write' },
  bank_accounts: treasuryReadRule,
  bank_transactions: treasuryReadRule,
  disbursements: { anyOf: [treasuryReadRule, { payroll: 'read' }] },
  disbursement_allocations: treasuryReadRule,
  statement_imports: treasuryReadRule,
  statement_lines: treasuryReadRule,
  taxpayer_lists: invoiceReadRule,
  listed_taxpayers: invoiceReadRule,
  compliance_settings: requireReadInAny('invoices', 'cfo'),
  tax_filings: requireReadInAny('invoices', 'cfo'),
  vat_credits: requireReadInAny('invoices', 'cfo'),
  vat_balances: requireReadInAny('invoices', 'cfo'),
  diot_suppliers: { invoices: 'read' },
} satisfies Record<string, AccessRule>;

export type Entity = keyof typeof entityEventRules;

/** Says that rows of `entity` changed. It never carries row data. */
export interface ChangeEvent {
  companyId: string;
  entity: Entity;
}

/** What the server sends on the `/events` WebSocket. */
export type ServerMessage = { type: 'ready' | 'heartbeat' } | ({ type: 'change' } & ChangeEvent);

export const HEARTBEAT_INTERVAL_MS = 25_000;

/** The WebSocket close code for a missing, invalid or revoked access token. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;
