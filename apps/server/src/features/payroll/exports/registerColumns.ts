import { isDeduction } from '@workforce/domain/payroll/engine/item';
import { conceptLabels } from '@workforce/domain/payroll/items/conceptLabels';
import { concepts, satKeys, type Concept } from '@workforce/domain/payroll/items/concepts';
import { getTotalDeductions, sumEarnings } from '@workforce/domain/payroll/items/totals';
import { serializeMoney, sumValues } from '@workforce/domain/money';
import type { OutputColumn } from '../../../spreadsheets/outputSheet';
import type { ExportedLine } from './repository';

export interface RegisterColumn extends OutputColumn {
  getValue(line: ExportedLine): string | null;
  hasTotal?: true;
  /** The column is left out unless some line has a value in it. */
  isOptional?: true;
}

const MIN_AMOUNT_WIDTH = 15;

function createSumColumn(label: string, getValue: RegisterColumn['getValue']): RegisterColumn {
  const width = Math.max(MIN_AMOUNT_WIDTH, label.length + 2);
  return { label, type: 'amount', width, getValue, hasTotal: true };
}

function createConceptColumn(concept: Concept): RegisterColumn {
  const column = createSumColumn(
    `${conceptLabels[concept].es} (${satKeys[concept]})`,
    ({ items }) => {
      const amounts = items.filter((item) => item.concept === concept).map(({ amount }) => amount);
      return amounts.length > 0 ? serializeMoney(sumValues(amounts)) : null;
    },
  );
  return { ...column, isOptional: true };
}

export const registerColumns: RegisterColumn[] = [
  { label: 'Número', type: 'identifier', width: 10, getValue: (line) => line.employeeNumber },
  { label: 'Nombre', type: 'text', width: 36, getValue: (line) => line.employeeName },
  { label: 'RFC', type: 'identifier', width: 16, getValue: (line) => line.rfc },
  { label: 'CURP', type: 'identifier', width: 22, getValue: (line) => line.curp },
  { label: 'NSS', type: 'identifier', width: 14, getValue: (line) => line.nss },
  {
    label: 'Registro patronal',
    type: 'identifier',
    width: 17,
    getValue: (line) => line.employerReg,
  },
  { label: 'Días pagados', type: 'number', width: 14, getValue: (line) => line.daysWorked },
  { label: 'Salario diario', type: 'amount', width: 14, getValue: (line) => line.dailyWage },
  { label: 'SBC', type: 'amount', width: 12, getValue: (line) => line.sbc },
  ...concepts.filter((concept) => !isDeduction({ concept })).map(createConceptColumn),
  createSumColumn('Total de percepciones', (line) => line.gross),
  ...concepts.filter((concept) => isDeduction({ concept })).map(createConceptColumn),
  createSumColumn('Total de deducciones', getTotalDeductions),
  createSumColumn('Neto', (line) => line.net),
  createSumColumn('Total gravado', (line) => sumEarnings(line.items, 'taxable')),
  createSumColumn('Total exento', (line) => sumEarnings(line.items, 'exempt')),
  createSumColumn('Subsidio causado', (line) => line.subsidy),
  createSumColumn('Costo patronal', (line) => line.employerCost),
];
