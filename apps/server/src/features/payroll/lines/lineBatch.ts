import type { LineResult } from '@workforce/domain/payroll/engine/assembleLine';
import type { ExpiredParameter } from '@workforce/domain/payroll/parameters/schemas';
import { mergeExpiredParameters } from '@workforce/domain/payroll/parameters/validity';
import { serializeCopyRow } from '../../../database/copyText';
import type { LineHeader } from './inputs/sourceRow';

export type CalculatedLine = LineHeader & LineResult;

/** Lines that wait to be saved. A line takes about 5 KB. */
export interface LineBatch {
  lineCount: number;
  /** `COPY` text with the columns of `lineColumnTypes`. */
  data: Uint8Array;
  expiredParameters: ExpiredParameter[];
}

/** The lines that one statement writes. */
export type Partition = LineBatch[] | AsyncIterable<LineBatch>;

/** The columns that a recalculation rewrites. */
export const valueColumnTypes = {
  employeeName: 'text',
  employeeNumber: 'text',
  searchText: 'text',
  curp: 'text',
  rfc: 'text',
  nss: 'text',
  hireDate: 'date',
  registrationId: 'uuid',
  employerReg: 'text',
  daysWorked: 'numeric',
  dailyWage: 'numeric',
  otherEarnings: 'numeric',
  gross: 'numeric',
  imss: 'numeric',
  isr: 'numeric',
  infonavit: 'numeric',
  otherDeductions: 'numeric',
  net: 'numeric',
  shortfall: 'numeric',
  sbc: 'numeric',
  unmetMinimumWage: 'numeric',
  exceedsMaximum: 'boolean',
  taxable: 'numeric',
  taxableSeverance: 'numeric',
  ordinaryIsr: 'numeric',
  taxDays: 'numeric',
  subsidy: 'numeric',
  netSubsidyApplied: 'numeric',
  exemptVacationPremium: 'numeric',
  exemptAguinaldo: 'numeric',
  exemptPtu: 'numeric',
  exemptWelfare: 'numeric',
  exemptSavingsFund: 'numeric',
  variablePay: 'numeric',
  wageDays: 'integer',
  absenceDates: 'date[]',
  insuredBimesters: 'date[]',
  timePay: 'jsonb',
  revisions: 'jsonb',
  carriedDebt: 'numeric',
  entryAmounts: 'jsonb',
  employerCost: 'numeric',
  employerCosts: 'jsonb',
  projectDays: 'jsonb',
  entered: 'jsonb',
  calculated: 'jsonb',
  items: 'json',
  input: 'json',
} satisfies Partial<Record<keyof CalculatedLine, string>>;

export const lineColumnTypes = {
  id: 'uuid',
  periodId: 'uuid',
  employeeId: 'uuid',
  ...valueColumnTypes,
};

const columns = Object.entries(lineColumnTypes) as [name: keyof CalculatedLine, type: string][];

function serializeValue(value: unknown, type: string): string | null {
  if (value === null || value === undefined) return null;
  if (type === 'json' || type === 'jsonb') return JSON.stringify(value);
  return type === 'date[]' ? `{${String(value)}}` : String(value);
}

export function packLines(lines: Iterable<CalculatedLine>): LineBatch {
  const rows: Buffer[] = [];
  const expiredParameters: ExpiredParameter[] = [];
  for (const line of lines) {
    rows.push(
      Buffer.from(
        serializeCopyRow(columns.map(([name, type]) => serializeValue(line[name], type))),
      ),
    );
    expiredParameters.push(...line.expiredParameters);
  }
  return {
    lineCount: rows.length,
    data: Buffer.concat(rows),
    expiredParameters: mergeExpiredParameters(expiredParameters),
  };
}
