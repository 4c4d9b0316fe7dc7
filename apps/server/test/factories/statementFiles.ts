// Each bank's export of the same lines, with the quirks of its layout.
import {
  addRunningBalance,
  formatStatementDate,
  generateBbvaStatement,
  groupThousands,
} from '../../dev/generateStatement';

/** Of the CLABE that `createBankAccount` uses. */
const ACCOUNT_NUMBER = '0123456789';
const MONTH_NAMES = 'Ene Feb Mar Abr May Jun Jul Ago Sep Oct Nov Dic'.split(' ');

/** `entries` are `[date, amount, description, details]`, the oldest first. */
export function createLines(entries, openingBalance = '100000.00') {
  const lines = entries.map(([date, amount, description = 'MOVIMIENTO', details = ''], index) => ({
    date,
    amount,
    description,
    details,
    movementNumber: 4501 + index,
  }));
  return addRunningBalance(lines, openingBalance);
}

function formatCurrency(amount: string) {
  return groupThousands(amount).replace(/\d/, '$$$&');
}

/** The deposit's cell and the charge's. */
function splitAmount(amount: string, formatAmount, emptyCell: string) {
  return amount.startsWith('-')
    ? [emptyCell, formatAmount(amount.slice(1))]
    : [formatAmount(amount), emptyCell];
}

function quoteCell(cell) {
  return `"${cell}"`;
}

export function createBanorteFile(
  lines,
  { accountNumber = ACCOUNT_NUMBER, currency = undefined } = {},
) {
  const header = `CUENTA,FECHA DE OPERACIÓN,FECHA,REFERENCIA,DESCRIPCIÓN,COD. TRANSAC,SUCURSAL,DEPÓSITOS,RETIROS,SALDO,${currency ? 'MONEDA,' : ''}MOVIMIENTO,DESCRIPCIÓN DETALLADA,CHEQUE`;
  const rows = lines.map((line) => [
    `'${accountNumber}`,
    formatStatementDate(line.operationDate ?? line.date, '/'),
    formatStatementDate(line.date, '/'),
    '0000031126',
    quoteCell(line.description),
    '003',
    '5663',
    ...splitAmount(line.amount, (amount) => quoteCell(formatCurrency(amount)), '-'),
    quoteCell(formatCurrency(line.balance)),
    ...(currency ? [currency] : []),
    line.movementNumber,
    quoteCell(line.details || '-'),
    '-',
  ]);
  return Buffer.from([header, ...rows].join('\r\n'));
}

export function createBanorteShortFile(lines) {
  const header = [
    'Fecha',
    'Movimiento',
    'Cód. Trans.',
    'Concepto',
    'Retiros',
    'Depósitos',
    'Saldos',
    'Cheque',
  ];
  const rows = lines.map((line) => [
    formatStatementDate(line.date, '/').replace(
      /\/(\d\d)\//,
      (_, month) => `/${MONTH_NAMES[month - 1]}./`,
    ),
    line.movementNumber,
    '003',
    line.description,
    ...splitAmount(line.amount, formatCurrency, '').reverse(),
    formatCurrency(line.balance),
    '',
  ]);
  return Buffer.from([header, ...rows].map((cells) => cells.map(quoteCell)).join('\r'), 'latin1');
}

export function createSantanderFile(lines, { accountNumber = ACCOUNT_NUMBER } = {}) {
  const header =
    'Cuenta,Fecha,Hora,Sucursal,Descripcion,Cargo/Abono,Importe,Saldo,Referencia,Concepto,Banco Participante,Clabe Beneficiario,Nombre Beneficiario,Cta Ordenante,Nombre Ordenante,Codigo Devolucion,Causa Devolucion,RFC Beneficiario,RFC Ordenante,Clave de Rastreo,Descripcion Larga';
  const rows = lines.map((line) => [
    `'${accountNumber}      '`,
    `'${formatStatementDate(line.date, '')}'`,
    '09:41',
    "'0981",
    line.description.padEnd(40),
    line.amount.startsWith('-') ? '-' : '+',
    line.amount.replace('-', ''),
    line.balance,
    '003112026',
    ...Array(5).fill('      '),
    line.details.padEnd(40),
    ...Array(6).fill('      '),
  ]);
  return Buffer.from([header, ...rows].join('\r\n'));
}

export function createBanamexFile(lines, { accountNumber = '3456789', currency = 'Pesos' } = {}) {
  const titleRows = [
    'Movimiento de cuenta Cheques',
    '',
    'Cliente,10203040',
    'Razón Social,ACEROS DEL NORTE SA DE CV',
    'Resumen de Cuenta',
    'Tipo de Cuenta,Cheques',
    'Sucursal,12',
    `Cuenta,${accountNumber}`,
    `Moneda,${currency}`,
    'Detalle de Movimientos - Depósitos y Retiros',
    'Fecha,Descripción,Depósitos,Retiros,Saldo',
  ];
  const rows = lines.map((line, index) => [
    formatStatementDate(line.date.slice(2), '-'),
    quoteCell(`${line.description} Referencia Númerica: 0031126 Autorización: 00482910`),
    ...splitAmount(line.amount, (amount) => quoteCell(groupThousands(amount)), '-'),
    lines[index + 1]?.date === line.date ? '-' : quoteCell(groupThousands(line.balance)),
  ]);
  return Buffer.from([...titleRows, ...rows.reverse()].join('\r\n'), 'latin1');
}

export const fileCreatorsByLayout = {
  BBVA: generateBbvaStatement,
  Banorte: createBanorteFile,
  'Banorte short': createBanorteShortFile,
  Santander: createSantanderFile,
  Banamex: createBanamexFile,
};
