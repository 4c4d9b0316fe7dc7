import { FOREIGN_RFC, GENERAL_PUBLIC_RFC } from '../genericRfcs';
import type { DiotAmounts } from './diotAmounts';
import { OTHER_COUNTRY } from './countries';
import type { DiotSettings, OperationType, SupplierProfile } from './schemas';

interface ThirdPartyType {
  code: string;
  /** The first is the default. */
  operationTypes: [OperationType, ...OperationType[]];
}

export function getThirdPartyType(rfc: string): ThirdPartyType {
  if (rfc === FOREIGN_RFC) return { code: '05', operationTypes: ['07', '02', '03'] };
  if (rfc === GENERAL_PUBLIC_RFC) return { code: '15', operationTypes: ['87'] };
  return { code: '04', operationTypes: ['85', '02', '03', '06', '08'] };
}

export function listMissingFields(
  supplier: SupplierProfile,
  { borderPaid, borderReturned }: DiotAmounts,
): (keyof DiotSettings)[] {
  const requiredFields: (keyof DiotSettings)[] = [];
  if (borderPaid ?? borderReturned) requiredFields.push('borderRegion');
  if (supplier.rfc === FOREIGN_RFC) {
    requiredFields.push('foreignTaxId', 'country');
    if (supplier.country === OTHER_COUNTRY) requiredFields.push('jurisdiction');
  }
  return requiredFields.filter((field) => supplier[field] === null);
}
