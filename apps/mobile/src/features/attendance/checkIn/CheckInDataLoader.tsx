import type { Company } from '@workforce/domain/companies/schemas';
import type { ReactNode } from 'react';
import { useCompanies } from '../../companies/queries';
import { useUpcomingDays } from '../week/queries';
import { useCheckInData } from './queries';

interface CompanyDataLoaderProps {
  company: Company;
  employeeId: string;
}

function CompanyDataLoader({ company, employeeId }: CompanyDataLoaderProps): null {
  useCheckInData(company);
  useUpcomingDays(company, employeeId);
  return null;
}

/** Keeps the data of Check-in and My shifts cached for each of the user's employers, from sign-in on. */
export function CheckInDataLoader(): ReactNode {
  return useCompanies().data?.map(
    (company) =>
      company.employeeId && (
        <CompanyDataLoader key={company.id} company={company} employeeId={company.employeeId} />
      ),
  );
}
