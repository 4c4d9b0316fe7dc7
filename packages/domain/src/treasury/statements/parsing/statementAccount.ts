import { getComparisonKey, type Cell } from '../../../spreadsheets/cells';
import { parseIdentifierCell } from '../../../spreadsheets/identifierCells';
import { createFileError, type Table } from '../../../spreadsheets/table';
import { formatAccountName } from '../../accountName';
import type { BankAccount } from '../../accountSchemas';
import { readText } from './cellParsers';
import type { StatementField } from './columns';

export type OwnAccount = Pick<BankAccount, 'id' | 'bank' | 'name' | 'clabe' | 'currency'>;

/** A title cell with the label, and after it perhaps the value. */
const TITLE_PATTERNS = {
  account: /^(?:(?:n[uú]m(?:ero)?|no)\.? (?:de )?)?(?:cuenta|clabe)(?: ?:|$| (?=\d))(.*)/i,
  currency: /^(?:tipo de )?(?:moneda|divisa)(?: ?:|$)(.*)/i,
};

const CURRENCY_PATTERNS = Object.entries({
  MXN: /^(mx[np]|mn$|peso|monedanacional)/,
  USD: /^(usd|do?lar|dll?s)/,
  EUR: /^eur/,
});

const ACCOUNT_NUMBER_LENGTH = 11;

/** The digits of a CLABE between its bank and city codes and its check digit. */
export function getAccountNumber({ clabe }: Pick<BankAccount, 'clabe'>): string {
  return clabe.slice(-ACCOUNT_NUMBER_LENGTH - 1, -1);
}

/** The distinct values of `field`, in its column and in the title rows. */
function listStatedValues(
  table: Table<StatementField>,
  field: keyof typeof TITLE_PATTERNS,
): Cell[] {
  const titleValues = table.titleRows.flatMap((cells) =>
    cells.map((cell, index) => {
      const match = TITLE_PATTERNS[field].exec(String(cell));
      return match && (match[1] || cells[index + 1]);
    }),
  );
  // A note under the table has no date.
  const values = new Set([
    ...titleValues,
    ...table.rows.map(({ cells }) => cells.date && cells[field]),
  ]);
  return [...values].flatMap((value) => value || []);
}

/** Without a branch or a mask before it. Empty if a spreadsheet has lost some of its digits. */
function readAccountDigits(cell: Cell): string {
  const { value = '' } = parseIdentifierCell(typeof cell === 'number' ? cell : readText(cell));
  return value.replace(/^.*[/*]|\D/g, '');
}

/** A bank may leave out the branch that starts the number, and Excel the leading zeros. */
function hasNumber(account: OwnAccount, digits: string): boolean {
  const significantDigits = digits.replace(/^0+/, '');
  const isClabe = significantDigits.length > ACCOUNT_NUMBER_LENGTH;
  return (isClabe ? account.clabe : getAccountNumber(account)).endsWith(significantDigits);
}

/** Throws if the file names another account or currency. BBVA's layout and Banorte's short one name neither. */
export function assertStatementOfAccount(
  table: Table<StatementField>,
  account: OwnAccount,
  ownAccounts: OwnAccount[],
): void {
  const accountName = formatAccountName(account);

  for (const digits of listStatedValues(table, 'account').map(readAccountDigits)) {
    if (hasNumber(account, digits)) continue;
    const otherAccount = ownAccounts.find((ownAccount) => hasNumber(ownAccount, digits));
    const fileAccountName = otherAccount ? formatAccountName(otherAccount) : digits;
    const detail = `has lines of account ${fileAccountName}, not of ${accountName}`;
    throw createFileError('STATEMENT_OF_OTHER_ACCOUNT', detail, { fileAccountName, accountName });
  }

  for (const cell of listStatedValues(table, 'currency')) {
    const key = getComparisonKey(String(cell));
    const [fileCurrency] = CURRENCY_PATTERNS.find(([, pattern]) => pattern.test(key)) ?? [];
    if (!fileCurrency || fileCurrency === account.currency) continue;
    const detail = `is in ${fileCurrency}, but ${accountName} is in ${account.currency}`;
    const parameters = { fileCurrency, accountName, accountCurrency: account.currency };
    throw createFileError('STATEMENT_IN_OTHER_CURRENCY', detail, parameters);
  }
}
