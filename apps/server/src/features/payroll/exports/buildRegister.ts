import { serializeMoney, ZERO, type Decimal } from '@workforce/domain/money';
import type { ExportPart } from '@workforce/domain/payroll/exports/parts';
import { periodKindLabels } from '@workforce/domain/payroll/items/conceptLabels';
import { isFinalStatus, type PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { mapInBatches } from '../../../spreadsheets/batches';
import type { OutputSheet } from '../../../spreadsheets/outputSheet';
import { formatDate } from '../../portal/pdf/formatting';
import { formatPeriod } from '../../portal/pdf/payslipContent';
import { registerColumns, type RegisterColumn } from './registerColumns';
import type { Employer, ExportedLine } from './repository';

export interface PeriodExport {
  period: PayrollPeriod;
  employer: Employer;
  part: ExportPart;
  lines: AsyncIterable<ExportedLine>;
}

function listTitles({ period, employer, part }: PeriodExport): string[] {
  const details = [
    periodKindLabels[period.kind].es,
    formatPeriod(period),
    `Pago el ${formatDate(period.paymentDate)}`,
    ...(part.partCount > 1 ? [`Parte ${part.number} de ${part.partCount}`] : []),
  ];
  return [
    `${employer.employerName} · RFC ${employer.employerRfc}`,
    details.join(' · '),
    isFinalStatus(period.status) ? 'Aprobada' : 'SIN APROBAR: los importes aún pueden cambiar',
  ];
}

/** A row for each line, a column for each concept that occurs, and a last row with the totals. */
export async function buildRegister(source: PeriodExport): Promise<OutputSheet> {
  const rows: OutputSheet['rows'] = [];
  const totals = new Map<RegisterColumn, Decimal>();
  for await (const line of source.lines) {
    const row = registerColumns.map((column) => {
      const value = column.getValue(line);
      if (column.hasTotal && value) totals.set(column, (totals.get(column) ?? ZERO).plus(value));
      return value;
    });
    rows.push(row);
  }

  const totalRow = registerColumns.map((column) => {
    const total = totals.get(column);
    return total ? serializeMoney(total) : null;
  });
  totalRow[0] = source.part.partCount > 1 ? 'Subtotal' : 'Total';
  const isShown = registerColumns.map((column) => !column.isOptional || totals.has(column));
  return {
    name: isFinalStatus(source.period.status) ? 'Nómina' : 'Nómina sin aprobar',
    titles: listTitles(source),
    columns: registerColumns
      .filter((_, index) => isShown[index])
      .map(({ label, type, width }) => ({ label, type, width })),
    rows: await mapInBatches([...rows, totalRow], (row) =>
      row.filter((_, index) => isShown[index]),
    ),
  };
}
