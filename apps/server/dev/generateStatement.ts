import type { LocalDate } from '@workforce/domain/calendar';
import { Decimal, serializeMoney } from '@workforce/domain/money';

export interface StatementEntry {
  date: LocalDate;
  /** Negative for a charge. */
  amount: string;
  description: string;
}

export function addRunningBalance<Entry extends StatementEntry>(
  entries: Entry[],
  openingBalance: string,
): (Entry & { balance: string })[] {
  let balance = new Decimal(openingBalance);
  return entries.map((entry) => {
    balance = balance.plus(entry.amount);
    return { ...entry, balance: serializeMoney(balance) };
  });
}

export function formatStatementDate(date: LocalDate, separator: string): string {
  return date.split('-').reverse().join(separator);
}

export function groupThousands(amount: string): string {
  return amount.replace(/\B(?=(\d{3})+\.)/g, ',');
}

/** `lines`, oldest first, as BBVA exports them. */
export function generateBbvaStatement(lines: (StatementEntry & { balance: string })[]): Buffer {
  const header = ['Día', 'Concepto / Referencia', 'cargo', 'Abono', 'Saldo'];
  const rows = lines.map(({ date, description, amount, balance }) => [
    formatStatementDate(date, '-'),
    description,
    ...(amount.startsWith('-') ? [amount.slice(1), '', balance] : ['', amount, balance]).map(
      groupThousands,
    ),
  ]);
  return Buffer.from(
    [header, ...rows.reverse()].map((cells) => `${cells.join('\t')}\r\n`).join(''),
    'latin1',
  );
}
