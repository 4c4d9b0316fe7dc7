import type { ColumnNames } from '../../spreadsheets/table';

/** A name matches only as a whole, so `Salario diario integrado` is never read as `dailyWage`. */
export const rosterColumns = {
  employeeNumber: {
    es: 'No. de empleado',
    en: 'Employee number',
    aliases: [
      'No. de trabajador',
      'No. de nómina',
      'Clave de empleado',
      'Clave de trabajador',
      'Código de empleado',
      'ID de empleado',
      'Employee ID',
    ],
    fallbacks: ['No. de reloj', 'Código', 'Clave', 'ID', 'No.'],
  },
  name: {
    es: 'Nombre completo',
    en: 'Full name',
    aliases: ['Nombre del empleado', 'Nombre del trabajador', 'Employee name'],
    fallbacks: ['Nombre del colaborador', 'Nombre y apellidos'],
  },
  givenNames: {
    es: 'Nombre(s)',
    en: 'Given names',
    aliases: ['Nombre de pila', 'Given name', 'First name', 'First names'],
    fallbacks: ['Nombre', 'Trabajador', 'Colaborador', 'Empleado', 'Employee'],
  },
  paternalSurname: {
    es: 'Apellido paterno',
    en: 'Paternal surname',
    aliases: ['Ap. paterno', 'A. paterno', 'Paterno', 'Primer apellido', 'First surname'],
    fallbacks: ['Apellidos', 'Apellido', 'Last name', 'Last names', 'Surname', 'Surnames'],
  },
  maternalSurname: {
    es: 'Apellido materno',
    en: 'Maternal surname',
    aliases: ['Ap. materno', 'A. materno', 'Materno', 'Segundo apellido', 'Second surname'],
    fallbacks: ['Second last name'],
  },
  curp: { es: 'CURP', en: 'CURP' },
  rfc: { es: 'RFC', en: 'RFC', aliases: ['RFC con homoclave', 'Tax ID'] },
  nss: {
    es: 'NSS',
    en: 'NSS',
    aliases: ['No. IMSS', 'No. de seguro social', 'No. de seguridad social', 'Social security no.'],
    fallbacks: ['No. de afiliación', 'Afiliación IMSS', 'Seguro social', 'IMSS'],
  },
  dailyWage: {
    es: 'Salario diario',
    en: 'Daily wage',
    aliases: ['Sueldo diario', 'Sal. diario', 'Cuota diaria', 'Daily salary', 'Daily rate'],
    fallbacks: ['S.D.'],
  },
  hireDate: {
    es: 'Fecha de ingreso',
    en: 'Hire date',
    aliases: ['F. ingreso', 'Date of hire'],
    fallbacks: [
      'Fecha de alta',
      'F. alta',
      'Fecha de contratación',
      'Start date',
      'Ingreso',
      'Alta',
    ],
  },
  clabe: {
    es: 'CLABE',
    en: 'CLABE',
    aliases: ['Cuenta CLABE', 'CLABE interbancaria', 'Clave interbancaria', 'Cuenta interbancaria'],
  },
  phone: {
    es: 'Celular',
    en: 'Phone',
    aliases: ['Teléfono celular', 'Tel. celular', 'No. de celular', 'Mobile', 'Cell phone'],
    fallbacks: ['Teléfono', 'Tel.', 'No. de teléfono', 'WhatsApp', 'Phone number'],
  },
  position: { es: 'Puesto', en: 'Position', fallbacks: ['Job title'] },
  projectName: { es: 'Proyecto', en: 'Project' },
  plantName: { es: 'Planta', en: 'Plant' },
  infonavitCredit: {
    es: 'Crédito INFONAVIT',
    en: 'INFONAVIT credit',
    aliases: ['No. de crédito INFONAVIT', 'No. INFONAVIT', 'INFONAVIT credit number'],
  },
  infonavitCreditType: {
    es: 'Tipo de descuento INFONAVIT',
    en: 'INFONAVIT deduction type',
    fallbacks: ['Tipo de crédito INFONAVIT', 'Tipo de descuento'],
  },
  infonavitCreditValue: {
    es: 'Valor de descuento INFONAVIT',
    en: 'INFONAVIT deduction value',
    fallbacks: ['Valor de descuento'],
  },
  infonavitStartDate: { es: 'Inicio de descuento INFONAVIT', en: 'INFONAVIT start date' },
  workDaysPerWeek: { es: 'Días por semana', en: 'Work days per week' },
  appliesSubsidy: { es: 'Aplica subsidio', en: 'Applies subsidy' },
  status: { es: 'Estatus', en: 'Status' },
  terminationDate: { es: 'Fecha de baja', en: 'Termination date' },
} satisfies Record<string, ColumnNames>;

export type RosterField = keyof typeof rosterColumns;
