import * as checkIn from '../features/attendance/checkIn/translations';
import * as attendance from '../features/attendance/translations';
import * as audit from '../features/audit/translations';
import * as auth from '../features/auth/translations';
import * as forecast from '../features/cfo/forecast/translations';
import * as cfo from '../features/cfo/translations';
import * as companies from '../features/companies/translations';
import * as taxCalendar from '../features/compliance/calendar/translations';
import * as listedTaxpayers from '../features/compliance/listedTaxpayers/translations';
import * as compliance from '../features/compliance/translations';
import * as dashboard from '../features/dashboard/translations';
import * as contracts from '../features/employees/contracts/translations';
import * as documents from '../features/employees/documents/translations';
import * as employment from '../features/employees/employment/translations';
import * as onboarding from '../features/employees/onboarding/translations';
import * as roster from '../features/employees/roster/translations';
import * as employees from '../features/employees/translations';
import * as files from '../features/files/translations';
import * as invoiceImports from '../features/invoices/imports/translations';
import * as invoices from '../features/invoices/translations';
import * as members from '../features/members/translations';
import * as payrollParameters from '../features/payroll/parameters/translations';
import * as payroll from '../features/payroll/translations';
import * as portal from '../features/portal/translations';
import * as projects from '../features/projects/translations';
import * as recruitment from '../features/recruitment/translations';
import * as statements from '../features/treasury/statements/translations';
import * as treasury from '../features/treasury/translations';
import * as common from './translations';

const translationFiles = {
  attendance,
  audit,
  auth,
  cfo,
  checkIn,
  common,
  companies,
  compliance,
  contracts,
  dashboard,
  documents,
  employees,
  employment,
  files,
  forecast,
  invoiceImports,
  invoices,
  listedTaxpayers,
  members,
  onboarding,
  payroll,
  payrollParameters,
  portal,
  projects,
  recruitment,
  roster,
  statements,
  taxCalendar,
  treasury,
};

type Translation = {
  [Name in keyof typeof translationFiles]: (typeof translationFiles)[Name]['en'];
};

function getTranslation(language: 'en' | 'es'): Translation {
  const entries = Object.entries(translationFiles).map(([name, file]) => [name, file[language]]);
  return Object.fromEntries(entries) as Translation;
}

export const translationFileNames = Object.keys(translationFiles);

export const resources = {
  en: { translation: getTranslation('en') },
  es: { translation: getTranslation('es') },
};
