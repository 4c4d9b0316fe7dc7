import { satisfiesAccessRule, type AccessRule } from '@workforce/domain/access';
import type { Company } from '@workforce/domain/companies/schemas';
import { createContext } from 'react';
import type { ApiClient } from '../../api/client';
import { useRequiredContext } from '../../useRequiredContext';
import { useSession } from '../auth/session/sessionContext';

export interface CompanySelection {
  /** Empty until they load. Unlike `useCompanies`, reading them starts no request. */
  companies: Company[];
  /** Undefined until the user picks one, and again if they lose access to it. */
  selectedCompany: Company | undefined;
  selectCompany(companyId: string): void;
}

export const CompanySelectionContext = createContext<CompanySelection | undefined>(undefined);

export function useCompanySelection(): CompanySelection {
  return useRequiredContext(CompanySelectionContext, 'CompanySelectionContext');
}

/** The selected company, for the screens that exist only while there is one. */
export function useCompany(): Company {
  const { selectedCompany } = useCompanySelection();
  if (!selectedCompany) throw new Error('useCompany was called while no company is selected');
  return selectedCompany;
}

export function useCompanyApi(): { api: ApiClient; companyId: string } {
  return { api: useSession().api, companyId: useCompany().id };
}

export function useHasAccess(rule: AccessRule): boolean {
  return satisfiesAccessRule(useCompany(), rule);
}
