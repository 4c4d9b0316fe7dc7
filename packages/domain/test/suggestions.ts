import { suggestMatches } from '../src/treasury/statements/matching/suggestMatches';

const DATE = '2026-11-10';

const accounts = [
  { id: 'main', bank: 'BBVA', name: null, clabe: '012580001234567897', currency: 'MXN' },
  { id: 'payroll', bank: 'Banorte', name: null, clabe: '072580009876543212', currency: 'MXN' },
];
const xenon = {
  counterpartyKey: 'XIA190128J61',
  counterpartyRfc: 'XIA190128J61',
  counterpartyName: 'Xenón Artículos Industriales del Noreste, S.A. de C.V.',
};
export const acme = {
  counterpartyKey: 'ACM010101AA1',
  counterpartyRfc: 'ACM010101AA1',
  counterpartyName: 'Acme S. de R.L.',
};

const defaultsByList = {
  lines: {
    bankAccountId: 'main',
    date: DATE,
    amount: '1160.00',
    description: 'SPEI',
    details: null,
  },
  transactions: {
    bankAccountId: 'main',
    kind: 'receipt',
    date: DATE,
    amount: '1160.00',
    counterpartyName: null,
  },
  disbursements: { bankAccountId: 'main', amount: '1160.00', payee: 'Acme', requestDate: DATE },
  invoices: {
    ...xenon,
    direction: 'issued',
    currency: 'MXN',
    folio: null,
    issueDate: '2026-10-01',
    payableAmount: '1160.00',
    hasUnrecordedPayment: false,
  },
};

/** The suggestion of each line. A record's id is its list's name and its index, such as `invoices0`. */
export async function listSuggestions({ unrecordedAmounts = [], ...fieldsByList }) {
  const entries = Object.entries(defaultsByList).map(([name, defaults]) => [
    name,
    (fieldsByList[name] ?? []).map((fields, index) => ({
      id: name + index,
      ...defaults,
      ...fields,
    })),
  ]);
  const input = { accounts, unrecordedAmounts, ...Object.fromEntries(entries) };
  const suggestions = await suggestMatches(input, async () => undefined);
  return input.lines.map(({ id }) => {
    const { match, ...suggestion } = suggestions.get(id) ?? {};
    const targetIds =
      match?.allocations?.map(({ invoiceId }) => invoiceId) ??
      [match?.transactionId ?? match?.disbursementId].filter(Boolean);
    return match && { ...suggestion, ...match, targetIds };
  });
}
