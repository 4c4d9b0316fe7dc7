import type { Entity } from '@workforce/domain/entities';
import * as finance from './financeEntityTranslations';
import * as payments from './paymentEntityTranslations';
import * as payroll from './payrollEntityTranslations';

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
  check_in_reviews: {
    name: 'Check-in reviews',
    singular: 'a check-in review',
    plural: 'check-in reviews',
  },
  overtime_decisions: {
    name: 'Overtime decisions',
    singular: 'an overtime decision',
    plural: 'overtime decisions',
  },
  holidays: { name: 'Holidays', singular: 'a holiday', plural: 'holidays' },
  leaves: { name: 'Time off', singular: 'a time-off record', plural: 'time-off records' },
  vacation_adjustments: {
    name: 'Vacation adjustments',
    singular: 'a vacation adjustment',
    plural: 'vacation adjustments',
  },
  correction_requests: {
    name: 'Correction requests',
    singular: 'a correction request',
    plural: 'correction requests',
  },
  shift_templates: {
    name: 'Shift templates',
    singular: 'a shift template',
    plural: 'shift templates',
  },
  shift_patterns: { name: 'Shift patterns', singular: 'a shift pattern', plural: 'shift patterns' },
  schedule_assignments: {
    name: 'Schedule assignments',
    singular: 'a schedule assignment',
    plural: 'schedule assignments',
  },
  schedule_runs: {
    name: 'Shift generation',
    singular: 'a shift generation',
    plural: 'shift generations',
  },
  time_clock_users: {
    name: 'Time-clock users',
    singular: 'a time-clock user',
    plural: 'time-clock users',
  },
  time_clock_imports: {
    name: 'Time-clock imports',
    singular: 'a time-clock import',
    plural: 'time-clock imports',
  },
  schedule_members: { name: 'Crews', singular: 'a crew member', plural: 'crew members' },
  schedule_exceptions: {
    name: 'Schedule exceptions',
    singular: 'a schedule exception',
    plural: 'schedule exceptions',
  },
  overtime_candidates: {
    name: 'Overtime proposals',
    singular: 'an overtime proposal',
    plural: 'overtime proposals',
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
  ...payments.en,
  ...payroll.en,
  ...finance.en,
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
  check_in_reviews: {
    name: 'Revisiones de checadas',
    singular: 'una revisión de checada',
    plural: 'revisiones de checadas',
  },
  overtime_decisions: {
    name: 'Decisiones de horas extra',
    singular: 'una decisión de horas extra',
    plural: 'decisiones de horas extra',
  },
  holidays: { name: 'Días festivos', singular: 'un día festivo', plural: 'días festivos' },
  leaves: { name: 'Vacaciones y permisos', singular: 'un permiso', plural: 'permisos' },
  vacation_adjustments: {
    name: 'Ajustes de vacaciones',
    singular: 'un ajuste de vacaciones',
    plural: 'ajustes de vacaciones',
  },
  correction_requests: {
    name: 'Solicitudes de corrección',
    singular: 'una solicitud de corrección',
    plural: 'solicitudes de corrección',
  },
  shift_templates: {
    name: 'Plantillas de turno',
    singular: 'una plantilla de turno',
    plural: 'plantillas de turno',
  },
  shift_patterns: {
    name: 'Roles de turnos',
    singular: 'un rol de turnos',
    plural: 'roles de turnos',
  },
  schedule_assignments: {
    name: 'Asignaciones de horario',
    singular: 'una asignación de horario',
    plural: 'asignaciones de horario',
  },
  schedule_runs: {
    name: 'Generación de turnos',
    singular: 'una generación de turnos',
    plural: 'generaciones de turnos',
  },
  time_clock_users: {
    name: 'Usuarios del reloj checador',
    singular: 'un usuario del reloj checador',
    plural: 'usuarios del reloj checador',
  },
  time_clock_imports: {
    name: 'Importaciones del reloj checador',
    singular: 'una importación del reloj checador',
    plural: 'importaciones del reloj checador',
  },
  schedule_members: {
    name: 'Grupos de turno',
    singular: 'un integrante de grupo',
    plural: 'integrantes de grupo',
  },
  schedule_exceptions: {
    name: 'Excepciones de horario',
    singular: 'una excepción de horario',
    plural: 'excepciones de horario',
  },
  overtime_candidates: {
    name: 'Propuestas de tiempo extra',
    singular: 'una propuesta de tiempo extra',
    plural: 'propuestas de tiempo extra',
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
  ...payments.es,
  ...payroll.es,
  ...finance.es,
};
