import * as approvals from '../features/attendance/approvals/translations';
import * as checkIn from '../features/attendance/checkIn/translations';
import * as corrections from '../features/attendance/corrections/translations';
import * as attendanceDay from '../features/attendance/day/translations';
import * as attendanceHistory from '../features/attendance/history/translations';
import * as holidays from '../features/attendance/holidays/translations';
import * as leaves from '../features/attendance/leaves/translations';
import * as overtime from '../features/attendance/overtime/translations';
import * as checkInReviews from '../features/attendance/reviews/translations';
import * as schedules from '../features/attendance/schedules/translations';
import * as timeClocks from '../features/attendance/timeClocks/translations';
import * as timeRecords from '../features/attendance/timeRecords/translations';
import * as attendance from '../features/attendance/translations';
import * as week from '../features/attendance/week/translations';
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
import * as notifications from '../features/notifications/translations';
import * as payrollEntries from '../features/payroll/entries/translations';
import * as payrollImports from '../features/payroll/imports/translations';
import * as payrollOpenings from '../features/payroll/openings/translations';
import * as aguinaldo from '../features/payroll/aguinaldo/translations';
import * as annualIsr from '../features/payroll/annualIsr/translations';
import * as employerCost from '../features/payroll/employerCost/translations';
import * as imss from '../features/payroll/imss/translations';
import * as payrollParameters from '../features/payroll/parameters/translations';
import * as payGroups from '../features/payroll/payGroups/translations';
import * as registrations from '../features/payroll/registrations/translations';
import * as payrollReview from '../features/payroll/review/translations';
import * as payrollPayments from '../features/payroll/payments/translations';
import * as payrollSettlements from '../features/payroll/settlements/translations';
import * as ptu from '../features/payroll/ptu/translations';
import * as payroll from '../features/payroll/translations';
import * as yearlyRuns from '../features/payroll/yearlyRuns/translations';
import * as portal from '../features/portal/translations';
import * as projects from '../features/projects/translations';
import * as recruitment from '../features/recruitment/translations';
import * as statements from '../features/treasury/statements/translations';
import * as treasury from '../features/treasury/translations';
import * as common from './translations';

const translationFiles = {
  aguinaldo,
  annualIsr,
  approvals,
  attendance,
  attendanceDay,
  attendanceHistory,
  audit,
  auth,
  cfo,
  checkIn,
  checkInReviews,
  common,
  companies,
  compliance,
  contracts,
  corrections,
  dashboard,
  documents,
  employees,
  employerCost,
  employment,
  files,
  forecast,
  holidays,
  invoiceImports,
  imss,
  invoices,
  leaves,
  listedTaxpayers,
  members,
  notifications,
  onboarding,
  overtime,
  payGroups,
  payroll,
  payrollEntries,
  payrollImports,
  payrollOpenings,
  payrollParameters,
  payrollReview,
  payrollPayments,
  payrollSettlements,
  portal,
  projects,
  ptu,
  recruitment,
  registrations,
  roster,
  schedules,
  statements,
  taxCalendar,
  timeClocks,
  timeRecords,
  treasury,
  week,
  yearlyRuns,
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
