import { normalizeIdentifier } from '../identifiers';

/** By the first three digits of a CLABE. The list has only the most common banks. */
const bankNamesByCode: Record<string, string> = {
  '002': 'Banamex',
  '012': 'BBVA',
  '014': 'Santander',
  '021': 'HSBC',
  '030': 'BanBajío',
  '036': 'Inbursa',
  '044': 'Scotiabank',
  '058': 'Banregio',
  '062': 'Afirme',
  '072': 'Banorte',
  '127': 'Banco Azteca',
  '137': 'BanCoppel',
  '646': 'STP',
  '722': 'Mercado Pago',
};

export const bankNames = Object.values(bankNamesByCode);

export function getBankCode(clabe: string): string {
  return clabe.slice(0, 3);
}

/** The 11 digits between the plaza and the check digit. */
export function getAccountNumber(clabe: string): string {
  return clabe.slice(6, 17);
}

/** `clabe` may be incomplete. */
export function findBankName(clabe: string): string | undefined {
  return bankNamesByCode[getBankCode(normalizeIdentifier(clabe))];
}
