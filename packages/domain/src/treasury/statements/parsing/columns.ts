import type { ColumnNames } from '../../../spreadsheets/table';

/** The columns of BBVA, Banorte, Santander and Banamex. Their names do not conflict, so one table reads all. */
export const statementColumns = {
  date: { es: 'Fecha', en: 'Date', fallbacks: ['Día', 'Fecha de operación'] },
  description: {
    es: 'Descripción',
    en: 'Description',
    fallbacks: ['Concepto / Referencia', 'Concepto'],
  },
  deposit: { es: 'Depósitos', en: 'Deposits', aliases: ['Depósito', 'Abono', 'Abonos'] },
  charge: { es: 'Retiros', en: 'Withdrawals', aliases: ['Retiro', 'Cargo', 'Cargos'] },
  /** Santander has these two in place of `deposit` and `charge`. */
  sign: { es: 'Cargo/Abono', en: 'Debit/Credit' },
  amount: { es: 'Importe', en: 'Amount' },
  balance: { es: 'Saldo', en: 'Balance', aliases: ['Saldos'] },
  account: { es: 'Cuenta', en: 'Account' },
  currency: { es: 'Moneda', en: 'Currency' },
  movementNumber: { es: 'Movimiento', en: 'Movement' },
  /** In Santander's layout, the names after `Concepto` have unquoted commas. */
  details: {
    es: 'Descripción detallada',
    en: 'Details',
    fallbacks: ['Concepto'],
    takesRestOfRow: true,
  },
} satisfies Record<string, ColumnNames>;

export type StatementField = keyof typeof statementColumns;
