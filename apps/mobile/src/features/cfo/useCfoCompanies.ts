import { satisfiesAccessRule } from '@workforce/domain/access';
import type { Company } from '@workforce/domain/companies/schemas';
import { useCompanySelection } from '../companies/companyContext';

/** The companies where the user has `level` in `cfo`. */
export function useCfoCompanies(level: 'read' | 'write'): Company[] {
  const { companies } = useCompanySelection();
  return companies.filter((company) => satisfiesAccessRule(company, { cfo: level }));
}
