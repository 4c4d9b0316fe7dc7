import type { Entity } from '@workforce/domain/entities';

/** `name` is the filter's option. The other two end a sentence such as "Ana added …". */
type EntityTranslations = Record<Entity, { name: string; singular: string; plural: string }>;

export const en: EntityTranslations = {
  companies: { name: 'Company details', singular: 'the company', plural: 'companies' },
  members: { name: 'Users', singular: 'a user', plural: 'users' },
  memberships: { name: 'Access levels', singular: 'an access level', plural: 'access levels' },
  invitations: { name: 'Invitations', singular: 'an invitation', plural: 'invitations' },
  plants: { name: 'Plants', singular: 'a plant', plural: 'plants' },
  projects: { name: 'Projects', singular: 'a project', plural: 'projects' },
  employees: { name: 'Employees', singular: 'an employee', plural: 'employees' },
  employee_identities: {
    name: 'Identifiers, bank and INFONAVIT',
    singular: 'tax and bank details',
    plural: 'tax and bank details',
  },
  employee_wages: { name: 'Wages', singular: 'a wage', plural: 'wages' },
  past_employments: {
    name: 'Earlier employments',
    singular: 'an earlier employment',
    plural: 'earlier employments',
  },
  project_assignments: {
    name: 'Project assignments',
    singular: 'a project assignment',
    plural: 'project assignments',
  },
  documents: { name: 'Documents', singular: 'a document', plural: 'documents' },
  contracts: { name: 'Contracts', singular: 'a contract', plural: 'contracts' },
  candidates: { name: 'Candidates', singular: 'a candidate', plural: 'candidates' },
  shifts: { name: 'Shifts', singular: 'a shift', plural: 'shifts' },
  check_ins: { name: 'Check-ins', singular: 'a check-in', plural: 'check-ins' },
  attendance_adjustments: {
    name: 'Attendance adjustments',
    singular: 'an attendance adjustment',
    plural: 'attendance adjustments',
  },
  alerts: { name: 'Alerts', singular: 'an alert', plural: 'alerts' },
  payroll_parameters: {
    name: 'Payroll parameters',
    singular: 'a payroll parameter',
    plural: 'payroll parameters',
  },
  payroll_settings: {
    name: 'Payroll settings',
    singular: 'the payroll settings',
    plural: 'payroll settings',
  },
  payroll_periods: {
    name: 'Payroll periods',
    singular: 'a payroll period',
    plural: 'payroll periods',
  },
  payroll_lines: {
    name: 'Payroll calculations',
    singular: 'a payroll calculation',
    plural: 'payroll calculations',
  },
  payroll_entered_values: {
    name: 'Payroll values entered',
    singular: 'entered payroll values',
    plural: 'entered payroll values',
  },
  exchange_rates: {
    name: 'Exchange rates',
    singular: 'an exchange rate',
    plural: 'exchange rates',
  },
  counterparties: {
    name: 'Customers and suppliers',
    singular: 'a customer or supplier',
    plural: 'customers or suppliers',
  },
  invoices: { name: 'Invoices', singular: 'an invoice', plural: 'invoices' },
  invoice_events: {
    name: 'Invoice timelines',
    singular: 'an invoice status',
    plural: 'invoice statuses',
  },
  invoice_settlements: {
    name: 'Invoice payments and credits',
    singular: 'a payment or credit on an invoice',
    plural: 'payments or credits on invoices',
  },
  invoice_relations: {
    name: 'Related invoices',
    singular: 'a relation between invoices',
    plural: 'relations between invoices',
  },
  expected_invoice_files: {
    name: 'Invoice attachments',
    singular: 'an invoice attachment',
    plural: 'invoice attachments',
  },
  invoice_imports: {
    name: 'Invoice imports',
    singular: 'an invoice import',
    plural: 'invoice imports',
  },
  bank_accounts: { name: 'Bank accounts', singular: 'a bank account', plural: 'bank accounts' },
  bank_transactions: {
    name: 'Bank transactions',
    singular: 'a bank transaction',
    plural: 'bank transactions',
  },
  disbursements: { name: 'Disbursements', singular: 'a disbursement', plural: 'disbursements' },
  disbursement_allocations: {
    name: 'Invoices of disbursements',
    singular: 'an invoice to a disbursement',
    plural: 'invoices to a disbursement',
  },
  statement_imports: {
    name: 'Bank statements',
    singular: 'a bank statement',
    plural: 'bank statements',
  },
  statement_lines: {
    name: 'Statement lines',
    singular: 'a statement line',
    plural: 'statement lines',
  },
  taxpayer_lists: {
    name: '69-B list',
    singular: 'the 69-B list',
    plural: '69-B lists',
  },
  listed_taxpayers: {
    name: '69-B taxpayers',
    singular: 'a taxpayer of the 69-B list',
    plural: 'taxpayers of the 69-B list',
  },
  compliance_settings: {
    name: 'Tax settings',
    singular: 'the tax settings',
    plural: 'tax settings',
  },
  tax_filings: { name: 'Tax filings', singular: 'a tax filing', plural: 'tax filings' },
  vat_credits: { name: 'VAT credits', singular: 'a VAT credit', plural: 'VAT credits' },
  vat_balances: { name: 'VAT totals', singular: "a month's VAT total", plural: 'VAT totals' },
  diot_suppliers: { name: 'DIOT suppliers', singular: 'a DIOT supplier', plural: 'DIOT suppliers' },
};

export const es: EntityTranslations = {
  companies: { name: 'Datos de la empresa', singular: 'la empresa', plural: 'empresas' },
  members: { name: 'Usuarios', singular: 'un usuario', plural: 'usuarios' },
  memberships: { name: 'Permisos', singular: 'un permiso', plural: 'permisos' },
  invitations: { name: 'Invitaciones', singular: 'una invitación', plural: 'invitaciones' },
  plants: { name: 'Plantas', singular: 'una planta', plural: 'plantas' },
  projects: { name: 'Proyectos', singular: 'un proyecto', plural: 'proyectos' },
  employees: { name: 'Empleados', singular: 'un empleado', plural: 'empleados' },
  employee_identities: {
    name: 'Datos fiscales, banco e INFONAVIT',
    singular: 'datos fiscales y bancarios',
    plural: 'datos fiscales y bancarios',
  },
  employee_wages: { name: 'Salarios', singular: 'un salario', plural: 'salarios' },
  past_employments: {
    name: 'Periodos laborales anteriores',
    singular: 'un periodo laboral anterior',
    plural: 'periodos laborales anteriores',
  },
  project_assignments: {
    name: 'Asignaciones a proyectos',
    singular: 'una asignación a proyecto',
    plural: 'asignaciones a proyectos',
  },
  documents: { name: 'Documentos', singular: 'un documento', plural: 'documentos' },
  contracts: { name: 'Contratos', singular: 'un contrato', plural: 'contratos' },
  candidates: { name: 'Candidatos', singular: 'un candidato', plural: 'candidatos' },
  shifts: { name: 'Turnos', singular: 'un turno', plural: 'turnos' },
  check_ins: { name: 'Checadas', singular: 'una checada', plural: 'checadas' },
  attendance_adjustments: {
    name: 'Ajustes de asistencia',
    singular: 'un ajuste de asistencia',
    plural: 'ajustes de asistencia',
  },
  alerts: { name: 'Alertas', singular: 'una alerta', plural: 'alertas' },
  payroll_parameters: {
    name: 'Parámetros de nómina',
    singular: 'un parámetro de nómina',
    plural: 'parámetros de nómina',
  },
  payroll_settings: {
    name: 'Configuración de nómina',
    singular: 'la configuración de nómina',
    plural: 'configuraciones de nómina',
  },
  payroll_periods: {
    name: 'Periodos de nómina',
    singular: 'un periodo de nómina',
    plural: 'periodos de nómina',
  },
  payroll_lines: {
    name: 'Cálculos de nómina',
    singular: 'un cálculo de nómina',
    plural: 'cálculos de nómina',
  },
  payroll_entered_values: {
    name: 'Capturas de nómina',
    singular: 'una captura de nómina',
    plural: 'capturas de nómina',
  },
  exchange_rates: {
    name: 'Tipos de cambio',
    singular: 'un tipo de cambio',
    plural: 'tipos de cambio',
  },
  counterparties: {
    name: 'Clientes y proveedores',
    singular: 'un cliente o proveedor',
    plural: 'clientes o proveedores',
  },
  invoices: { name: 'Facturas', singular: 'una factura', plural: 'facturas' },
  invoice_events: {
    name: 'Historial de facturas',
    singular: 'un estado de factura',
    plural: 'estados de factura',
  },
  invoice_settlements: {
    name: 'Pagos y abonos a facturas',
    singular: 'un pago o abono a una factura',
    plural: 'pagos o abonos a facturas',
  },
  invoice_relations: {
    name: 'Facturas relacionadas',
    singular: 'una relación entre facturas',
    plural: 'relaciones entre facturas',
  },
  expected_invoice_files: {
    name: 'Adjuntos de facturas',
    singular: 'un adjunto de factura',
    plural: 'adjuntos de facturas',
  },
  invoice_imports: {
    name: 'Importaciones de facturas',
    singular: 'una importación de facturas',
    plural: 'importaciones de facturas',
  },
  bank_accounts: {
    name: 'Cuentas bancarias',
    singular: 'una cuenta bancaria',
    plural: 'cuentas bancarias',
  },
  bank_transactions: {
    name: 'Movimientos bancarios',
    singular: 'un movimiento bancario',
    plural: 'movimientos bancarios',
  },
  disbursements: { name: 'Pagos', singular: 'un pago', plural: 'pagos' },
  disbursement_allocations: {
    name: 'Facturas de pagos',
    singular: 'una factura a un pago',
    plural: 'facturas a un pago',
  },
  statement_imports: {
    name: 'Estados de cuenta',
    singular: 'un estado de cuenta',
    plural: 'estados de cuenta',
  },
  statement_lines: {
    name: 'Líneas de estado de cuenta',
    singular: 'una línea de estado de cuenta',
    plural: 'líneas de estado de cuenta',
  },
  taxpayer_lists: {
    name: 'Lista 69-B',
    singular: 'la lista 69-B',
    plural: 'listas 69-B',
  },
  listed_taxpayers: {
    name: 'Contribuyentes 69-B',
    singular: 'un contribuyente de la lista 69-B',
    plural: 'contribuyentes de la lista 69-B',
  },
  compliance_settings: {
    name: 'Ajustes fiscales',
    singular: 'los ajustes fiscales',
    plural: 'ajustes fiscales',
  },
  tax_filings: { name: 'Declaraciones', singular: 'una declaración', plural: 'declaraciones' },
  vat_credits: {
    name: 'Saldos a favor de IVA',
    singular: 'un saldo a favor de IVA',
    plural: 'saldos a favor de IVA',
  },
  vat_balances: {
    name: 'Totales de IVA',
    singular: 'el total de IVA de un mes',
    plural: 'totales de IVA',
  },
  diot_suppliers: {
    name: 'Proveedores de la DIOT',
    singular: 'un proveedor de la DIOT',
    plural: 'proveedores de la DIOT',
  },
};
