import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useSession } from '../auth/session/sessionContext';
import { CompanySelectionContext, type CompanySelection } from './companyContext';
import { useCompanies } from './queries';

/** Remembers the selected company across launches. */
export function CompanyProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useSession();
  const isRestoringCache = useIsRestoring();
  const { data: companies } = useCompanies();
  const [selectedId, setSelectedId] = useState<string | null>();
  useEffect(() => void storage.getItem('selectedCompanyId').then(setSelectedId), [storage]);

  const selectedCompany = companies?.find((company) => company.id === selectedId);
  const selection = useMemo<CompanySelection>(
    () => ({
      companies: companies ?? [],
      selectedCompany,
      selectCompany(companyId) {
        setSelectedId(companyId);
        void storage.setItem('selectedCompanyId', companyId);
      },
    }),
    [companies, selectedCompany, storage],
  );

  const isSelectionLoaded = selectedId !== undefined && !isRestoringCache;
  return (
    isSelectionLoaded && (
      <CompanySelectionContext value={selection}>{children}</CompanySelectionContext>
    )
  );
}
