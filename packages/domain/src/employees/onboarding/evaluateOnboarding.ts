import type { Contract } from '../contracts/schemas';
import { requiredDocumentTypes, type EmployeeDocument } from '../documents/schemas';
import { requiredFields, type Onboarding, type RequiredField } from './schemas';

interface OnboardingRecords {
  employee: Partial<Record<RequiredField, string | null>>;
  documents: EmployeeDocument[];
  contracts: Contract[];
}

/** An employee may be activated when `missingItems` is empty. */
export function evaluateOnboarding(records: OnboardingRecords): Onboarding {
  const checklist = requiredDocumentTypes.map((type) => {
    const documents = records.documents.filter(
      (document) => document.type === type && !document.isFromPastEmployment,
    );
    const contracts = records.contracts.filter(
      (contract) => type === 'signedContract' && !contract.isFromPastEmployment,
    );
    const isComplete = [...documents, ...contracts].some((record) => record.fileKey !== null);
    return { type, isComplete, documents, contracts };
  });

  return {
    checklist,
    missingItems: [
      ...checklist.filter((item) => !item.isComplete).map((item) => item.type),
      ...requiredFields.filter((field) => !records.employee[field]),
    ],
  };
}
