import type { ReactNode } from 'react';
import { attendanceScreens } from '../features/attendance/screens';
import { auditScreens } from '../features/audit/screens';
import { codeScreens } from '../features/auth/screens';
import { forecastScreens } from '../features/cfo/forecast/screens';
import { cfoScreens } from '../features/cfo/screens';
import { useCompanySelection } from '../features/companies/companyContext';
import { companyScreens } from '../features/companies/screens';
import { taxCalendarScreens } from '../features/compliance/calendar/screens';
import { listedTaxpayerScreens } from '../features/compliance/listedTaxpayers/screens';
import { complianceScreens } from '../features/compliance/screens';
import { contractScreens } from '../features/employees/contracts/screens';
import { PhotoRecovery } from '../features/employees/documents/PhotoRecovery';
import { documentScreens } from '../features/employees/documents/screens';
import { onboardingScreens } from '../features/employees/onboarding/screens';
import { rosterScreens } from '../features/employees/roster/screens';
import { employeeScreens } from '../features/employees/screens';
import { invoiceImportScreens } from '../features/invoices/imports/screens';
import { invoiceScreens } from '../features/invoices/screens';
import { memberScreens } from '../features/members/screens';
import { NotificationOffer } from '../features/notifications/NotificationOffer';
import { notificationScreens } from '../features/notifications/screens';
import { NotificationTapHandler } from '../features/notifications/taps/NotificationTapHandler';
import { payrollEntryScreens } from '../features/payroll/entries/screens';
import { payrollOpeningScreens } from '../features/payroll/openings/screens';
import { employerCostScreens } from '../features/payroll/employerCost/screens';
import { payrollParameterScreens } from '../features/payroll/parameters/screens';
import { payGroupScreens } from '../features/payroll/payGroups/screens';
import { payrollPaymentScreens } from '../features/payroll/payments/screens';
import { imssScreens } from '../features/payroll/imss/screens';
import { registrationScreens } from '../features/payroll/registrations/screens';
import { payrollScreens } from '../features/payroll/screens';
import { settlementScreens } from '../features/payroll/settlements/screens';
import { yearEndScreens } from '../features/payroll/yearlyRuns/screens';
import { portalScreens } from '../features/portal/screens';
import { projectScreens } from '../features/projects/screens';
import { recruitmentScreens } from '../features/recruitment/screens';
import { treasuryScreens } from '../features/treasury/screens';
import { statementScreens } from '../features/treasury/statements/screens';
import { CompanyScreenLayout } from './CompanyScreenLayout';
import { SectionScreen } from './SectionScreen';
import { renderScreens, Stack, stackScreenOptions } from './stack';
import { Tabs } from './Tabs';

const selectedCompanyScreens = {
  Tabs,
  Section: SectionScreen,
  ...attendanceScreens,
  ...auditScreens,
  ...cfoScreens,
  ...complianceScreens,
  ...contractScreens,
  ...documentScreens,
  ...employeeScreens,
  ...employerCostScreens,
  ...forecastScreens,
  ...invoiceImportScreens,
  ...imssScreens,
  ...invoiceScreens,
  ...listedTaxpayerScreens,
  ...memberScreens,
  ...notificationScreens,
  ...onboardingScreens,
  ...payGroupScreens,
  ...payrollEntryScreens,
  ...payrollOpeningScreens,
  ...payrollParameterScreens,
  ...payrollPaymentScreens,
  ...payrollScreens,
  ...settlementScreens,
  ...portalScreens,
  ...projectScreens,
  ...recruitmentScreens,
  ...registrationScreens,
  ...rosterScreens,
  ...statementScreens,
  ...taxCalendarScreens,
  ...treasuryScreens,
  ...yearEndScreens,
};

/** Starts at the tabs or, while no company is selected, at the company picker. */
export function MainStack(): ReactNode {
  const hasCompany = useCompanySelection().selectedCompany !== undefined;
  return (
    <>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        {hasCompany && (
          <Stack.Group
            screenLayout={({ children }) => <CompanyScreenLayout>{children}</CompanyScreenLayout>}
          >
            {renderScreens(selectedCompanyScreens)}
          </Stack.Group>
        )}
        {/* A new key closes these screens, so that the stack starts again at its first. */}
        <Stack.Group navigationKey={String(hasCompany)}>
          {renderScreens({ ...companyScreens, ...codeScreens })}
        </Stack.Group>
      </Stack.Navigator>
      {hasCompany && <PhotoRecovery />}
      {hasCompany && <NotificationOffer />}
      <NotificationTapHandler />
    </>
  );
}
