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

/** `clabe` may be incomplete. */
export function findBankName(clabe: string): string | undefined {
  return bankNamesByCode[normalizeIdentifier(clabe).slice(0, 3)];
}
