import { Decimal, serializeMoney } from '@workforce/domain/money';
import { conceptLabels, itemKindLabels } from '@workforce/domain/payroll/items/conceptLabels';
import type { ItemKind } from '@workforce/domain/payroll/items/concepts';
import { partLabels } from '@workforce/domain/payroll/items/factLabels';
import { findQuantity } from '@workforce/domain/payroll/items/quantity';
import type { PayItem } from '@workforce/domain/payroll/items/schemas';
import {
  getTotalDeductions,
  sumEarnings,
  type ItemizedLine,
} from '@workforce/domain/payroll/items/totals';
import { formatDayCount, formatMoney } from './formatting';

export type CellName = 'satKey' | 'label' | 'quantity' | 'taxable' | 'exempt' | 'amount';

export interface ItemRow {
  role: 'heading' | 'item' | 'total';
  cells: Partial<Record<CellName, string>>;
  /** Small print under the label. */
  detail?: string;
}

function formatQuantity(item: PayItem): string | undefined {
  const quantity = findQuantity(item);
  if (!quantity) return undefined;
  const dayUnit = quantity.value === '1' ? 'día' : 'días';
  return `${formatDayCount(quantity.value)} ${quantity.unit === 'hours' ? 'h' : dayUnit}`;
}

function listDetails({ concept, amount, description, facts, parts = [] }: PayItem): string[] {
  const { requestedAmount, balance, enteredAmount } = facts;
  const showsParts = ['isr', 'infonavit'].includes(concept) && parts.length > 1;
  const partTexts = (showsParts && !enteredAmount ? parts : []).flatMap((part) =>
    part.amount ? `${partLabels[part.name].es} ${formatMoney(part.amount)}` : [],
  );
  return [
    description,
    ...partTexts,
    requestedAmount && `Retención parcial de ${formatMoney(String(requestedAmount))}`,
    balance &&
      `Saldo pendiente ${formatMoney(serializeMoney(Decimal.sub(String(balance), amount)))}`,
  ].filter((text) => text !== undefined);
}

function createItemRow(item: PayItem): ItemRow {
  const cells = {
    satKey: item.satKey,
    label: conceptLabels[item.concept].es,
    quantity: formatQuantity(item),
    ...(item.kind === 'earning' && {
      taxable: formatMoney(item.taxable),
      exempt: formatMoney(item.exempt),
    }),
    amount: formatMoney(item.amount),
  };
  return { role: 'item', cells, detail: listDetails(item).join(' · ') };
}

function listKindRows(items: PayItem[], kind: ItemKind): ItemRow[] {
  const rows = items.filter((item) => item.kind === kind).map(createItemRow);
  const cells = {
    satKey: 'SAT',
    label: itemKindLabels[kind].es.toUpperCase(),
    ...(kind === 'earning' && { quantity: 'Cantidad', taxable: 'Gravado', exempt: 'Exento' }),
    amount: 'Importe',
  };
  return rows.length > 0 ? [{ role: 'heading', cells }, ...rows] : [];
}

export function listItemRows(line: ItemizedLine): ItemRow[] {
  const { items, gross } = line;
  const grossCells = {
    label: 'Total de percepciones',
    taxable: formatMoney(sumEarnings(items, 'taxable')),
    exempt: formatMoney(sumEarnings(items, 'exempt')),
    amount: formatMoney(gross),
  };
  const deductionCells = {
    label: 'Total de deducciones',
    amount: formatMoney(getTotalDeductions(line)),
  };
  return [
    ...listKindRows(items, 'earning'),
    ...listKindRows(items, 'otherPayment'),
    { role: 'total', cells: grossCells },
    ...listKindRows(items, 'deduction'),
    { role: 'total', cells: deductionCells },
  ];
}
