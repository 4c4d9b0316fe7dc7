import type { Company } from '@workforce/domain/companies/schemas';
import type { ReactNode } from 'react';
import { useCompanies } from '../../companies/queries';
import { useCheckInData } from './queries';

function CompanyDataLoader({ company }: { company: Company }): null {
  useCheckInData(company);
  return null;
}

/** Keeps the geofences and shifts of each of the user's employers cached, from sign-in on. */
export function CheckInDataLoader(): ReactNode {
  return useCompanies()
    .data?.filter(({ employeeId }) => employeeId !== null)
    .map((company) => <CompanyDataLoader key={company.id} company={company} />);
}
