import { useHasAccess } from '../../companies/companyContext';

interface DocumentAccess {
  /** False for an employee who reads only their own. A read level sees the buttons disabled. */
  showsWriteButtons: boolean;
  canWrite: boolean;
}

/** For documents and contracts. */
export function useDocumentAccess(): DocumentAccess {
  return {
    showsWriteButtons: useHasAccess({ employees: 'read' }),
    canWrite: useHasAccess({ employees: 'write' }),
  };
}
